import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import { z } from "zod";
import { ApiError } from "../../http/errors.ts";

interface GoogleIdentity {
  /** Google's permanent account id; the email address of an account can change. */
  subject: string;
  /** Verified by Google, in lower case. */
  email: string;
}

export interface GoogleVerifier {
  /** Throws google_token_invalid, or service_unavailable when the key set cannot be fetched. */
  verifyIdToken(idToken: string): Promise<GoogleIdentity>;
}

interface GoogleVerifierOptions {
  /** OAuth client ids accepted as the token's audience. */
  clientIds: string[];
  keySetUrl: string;
}

export const GOOGLE_KEY_SET_URL = "https://www.googleapis.com/oauth2/v3/certs";
const GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"];
const CLOCK_TOLERANCE_SECONDS = 30;

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().trim().toLowerCase().min(1),
  // Google's reference shows this claim both as a boolean and as a string.
  email_verified: z.literal([true, "true"]),
});

/** Implements https://developers.google.com/identity/sign-in/web/backend-auth. */
export function createGoogleVerifier({
  clientIds,
  keySetUrl,
}: GoogleVerifierOptions): GoogleVerifier {
  const getSigningKey = createKeyResolver(keySetUrl);

  return {
    async verifyIdToken(idToken) {
      const { payload } = await jwtVerify(idToken, getSigningKey, {
        algorithms: ["RS256"],
        issuer: GOOGLE_ISSUERS,
        audience: clientIds,
        requiredClaims: ["exp"],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      }).catch((error: unknown) => {
        if (!(error instanceof errors.JOSEError)) throw error;
        throw new ApiError("google_token_invalid", `idToken failed verification: ${error.code}`);
      });

      const claims = claimsSchema.safeParse(payload);
      if (!claims.success) {
        throw new ApiError("google_token_invalid", "idToken must have sub and a verified email");
      }
      return { subject: claims.data.sub, email: claims.data.email };
    },
  };
}

/** Distinguishes a key set outage from a token that names no key of the set. */
function createKeyResolver(keySetUrl: string): JWTVerifyGetKey {
  const getRemoteKey = createRemoteJWKSet(new URL(keySetUrl));
  return async (header, token) => {
    try {
      return await getRemoteKey(header, token);
    } catch (error) {
      const isTokenError =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenError) throw error;
      throw new ApiError("service_unavailable", "the Google key set could not be fetched");
    }
  };
}
