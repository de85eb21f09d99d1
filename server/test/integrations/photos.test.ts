import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";
import { createPhotoStorage } from "../../src/integrations/photos/photoStorage.ts";
import { processPhoto } from "../../src/integrations/photos/processPhoto.ts";
import { createCameraPhoto, createImage, createTruncatedImage } from "../support/images.ts";
import { createTemporaryDirectory } from "../support/temporaryDirectory.ts";

vi.setConfig({ testTimeout: 30_000 });

async function readPixel(image, left, top) {
  const region = { left, top, width: 1, height: 1 };
  const [red, green, blue] = await sharp(image).extract(region).raw().toBuffer();
  return { red, green, blue };
}

describe("processPhoto", () => {
  it("scales a 4000 × 3000 photo with orientation 6 to 1200 × 1600", async () => {
    expect(await processPhoto(await createCameraPhoto())).toMatchObject({
      width: 1200,
      height: 1600,
    });
  });

  it("rotates the pixels of a photo with orientation 6 clockwise", async () => {
    const { data } = await processPhoto(await createCameraPhoto());
    const topRight = await readPixel(data, 1100, 100);
    const bottomLeft = await readPixel(data, 100, 1500);
    expect(topRight.red).toBeGreaterThan(200);
    expect(bottomLeft.blue).toBeGreaterThan(200);
  });

  it("removes all metadata", async () => {
    const photo = await createCameraPhoto();
    expect((await sharp(photo).metadata()).exif).toBeDefined();

    const { data } = await processPhoto(photo);

    const { exif, icc, iptc, xmp, orientation } = await sharp(data).metadata();
    expect({ exif, icc, iptc, xmp, orientation }).toEqual({});
  });

  it.each(["jpeg", "png", "webp"])(
    "converts a small %s to JPEG at its own size",
    async (format) => {
      const { data } = await processPhoto(await createImage({ format, width: 64, height: 48 }));
      expect(await sharp(data).metadata()).toMatchObject({ format: "jpeg", width: 64, height: 48 });
    },
  );

  it("renders transparent pixels as white", async () => {
    const image = await createImage({ format: "png", background: "transparent" });
    const { data } = await processPhoto(image);
    expect(await readPixel(data, 0, 0)).toEqual({ red: 255, green: 255, blue: 255 });
  });

  it("accepts a panorama that scales to less than one pixel in height", async () => {
    const image = await createImage({ format: "png", width: 8000, height: 1 });
    expect(await processPhoto(image)).toMatchObject({ width: 1600, height: 1 });
  });

  it("reads a file path", async () => {
    const filePath = path.join(await createTemporaryDirectory(), "upload");
    await writeFile(filePath, await createImage({ width: 64 }));
    expect(await processPhoto(filePath)).toMatchObject({ width: 64 });
  });

  it.each([
    ["an empty file", () => Buffer.alloc(0)],
    ["a text file", () => Buffer.from("not an image")],
    ["an SVG", () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ["a GIF", () => createImage({ format: "gif" })],
    ["a JPEG signature without an image", () => Buffer.from("ffd8ffe000", "hex")],
    ["a truncated JPEG", () => createTruncatedImage({ format: "jpeg" })],
    ["a truncated PNG", () => createTruncatedImage({ format: "png" })],
    ["a truncated WebP", () => createTruncatedImage({ format: "webp" })],
  ])("throws photo_invalid for %s", async (_name, createInput) => {
    await expect(processPhoto(await createInput())).rejects.toMatchObject({
      code: "photo_invalid",
    });
  });

  it("throws photo_too_large above 25 million pixels", async () => {
    const image = await createImage({ width: 5001, height: 5000 });
    await expect(processPhoto(image)).rejects.toMatchObject({ code: "photo_too_large" });
  });
});

describe("photo storage", () => {
  it("saves an object, creating the directory", async () => {
    const storage = createPhotoStorage(path.join(await createTemporaryDirectory(), "photos"));
    await storage.save("a.jpg", Buffer.from("content"));
    expect(await readFile(storage.getPath("a.jpg"), "utf8")).toBe("content");
  });

  it("removes an object", async () => {
    const directory = await createTemporaryDirectory();
    const storage = createPhotoStorage(directory);
    await storage.save("a.jpg", Buffer.from("content"));

    await storage.remove("a.jpg");

    expect(await readdir(directory)).toEqual([]);
  });

  it("ignores the removal of a missing object", async () => {
    const storage = createPhotoStorage(await createTemporaryDirectory());
    await expect(storage.remove("missing.jpg")).resolves.toBeUndefined();
  });

  it("returns an absolute path for a relative directory", () => {
    expect(createPhotoStorage("photos").getPath("a.jpg")).toBe(path.resolve("photos/a.jpg"));
  });

  it.each(["../a.jpg", "/a.jpg", "..", ""])("rejects the object key %j", (objectKey) => {
    expect(() => createPhotoStorage("photos").getPath(objectKey)).toThrow("must be a file name");
  });
});
