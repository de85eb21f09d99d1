import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  getCurrentRouteName,
  pressButton,
  renderScreen,
  SAMPLE_ARTICLES,
  SAMPLE_USERS,
} from "@test/support";

const { member, writer } = SAMPLE_USERS;

function openProfile(user) {
  return renderScreen("Profile", { userId: writer.id }, { user });
}

async function openEditor() {
  const app = await openProfile(writer);
  fireEvent.press(await screen.findByRole("button", { name: "Edit profile" }));
  return app;
}

// The form validates asynchronously.
async function changeField(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

async function saveField(label, text) {
  await changeField(label, text);
  await pressButton("Save");
}

describe("a writer's profile", () => {
  it("opens an article in any language", async () => {
    await openProfile(member);

    fireEvent.press(await screen.findByText(SAMPLE_ARTICLES.hebrew.title));

    expect(await screen.findByText(SAMPLE_ARTICLES.hebrew.takeaway)).toBeOnTheScreen();
  });

  it("counts a new follower", async () => {
    await openProfile(member);

    fireEvent.press(await screen.findByRole("button", { name: "Follow" }));

    expect(await screen.findByText("1 follower · 4 articles")).toBeOnTheScreen();
  });

  it("updates the profile on a pull to refresh", async () => {
    const { backend } = await openProfile(member);
    const list = await screen.findByTestId("profile-list");
    backend.state.users = [member, { ...writer, bio: "Now writing about sleep." }];

    await act(() => list.props.refreshControl.props.onRefresh());

    expect(await screen.findByText("Now writing about sleep.")).toBeOnTheScreen();
  });

  it("says when the profile is not available", async () => {
    await renderScreen("Profile", { userId: "unknown" });

    expect(await screen.findByText("This profile isn't available")).toBeOnTheScreen();
  });
});

describe("editing one's profile", () => {
  it("shows the saved bio, on one line, on the profile", async () => {
    await openEditor();

    await saveField("Bio", " Physiologist.\nWalker. ");

    expect(await screen.findByText("Physiologist. Walker.")).toBeOnTheScreen();
    expect(getCurrentRouteName()).toBe("Profile");
  });

  it("names the rule that a refused bio breaks, and keeps the text", async () => {
    const { backend } = await openEditor();
    backend.api.setFault("PATCH /me", {
      type: "refuse",
      status: 422,
      code: "content_rejected",
      details: { field: "bio", ruleId: "advertising" },
    });

    await saveField("Bio", "Buy my course");

    expect(await screen.findByText(/advertising/i)).toBeOnTheScreen();
    expect(screen.getByLabelText("Bio")).toHaveDisplayValue("Buy my course");
  });

  it("can save again after a network failure", async () => {
    const { backend } = await openEditor();
    backend.api.setFault("PATCH /me", { type: "fail" });
    await saveField("Bio", "Physiologist.");
    await screen.findByText(/connection/);
    backend.api.clearFault("PATCH /me");

    await pressButton("Save");

    await waitFor(() => expect(getCurrentRouteName()).toBe("Profile"));
  });

  it("does not save a blank name", async () => {
    await openEditor();

    await changeField("Display name", "  ");

    expect(await screen.findByText("Enter a name")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("asks before discarding changes", async () => {
    await openEditor();
    await changeField("Bio", "Physiologist.");

    fireEvent.press(screen.getByRole("button", { name: "Back" }));

    expect(await screen.findByText("Discard what you wrote?")).toBeOnTheScreen();
    expect(getCurrentRouteName()).toBe("EditProfile");
  });
});
