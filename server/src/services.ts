import type { Logger } from "pino";
import { systemClock, type Clock } from "./clock.ts";
import type { Config } from "./config.ts";
import { createDatabase, type Database } from "./database/database.ts";
import { contentCheck, type ContentCheck } from "./features/contentCheck/contentCheck.ts";
import {
  createGoogleVerifier,
  GOOGLE_KEY_SET_URL,
  type GoogleVerifier,
} from "./integrations/google/googleVerifier.ts";
import { createMailer, type Mailer } from "./integrations/mail/mailer.ts";
import { createPhotoStorage, type PhotoStorage } from "./integrations/photos/photoStorage.ts";
import { createSpeechService, type SpeechService } from "./integrations/speech/speechService.ts";
import { createTranslator, type Translator } from "./integrations/translation/translator.ts";

/** Everything that routes and jobs use outside their own code. */
export interface Services {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  contentCheck: ContentCheck;
  mailer: Mailer;
  photoStorage: PhotoStorage;
  speechService: SpeechService;
  translator: Translator;
  /** Null when GOOGLE_CLIENT_IDS is unset. */
  googleVerifier: GoogleVerifier | null;
}

export async function createServices(config: Config, logger: Logger): Promise<Services> {
  const clientIds = config.GOOGLE_CLIENT_IDS;
  return {
    config,
    clock: systemClock,
    logger,
    database: createDatabase(config.DATABASE_URL, logger),
    contentCheck,
    mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
    photoStorage: createPhotoStorage(config.PHOTO_DIRECTORY),
    speechService: await createSpeechService(config.TRANSCRIPTION_URL),
    translator: createTranslator(config.TRANSLATION_URL),
    googleVerifier:
      clientIds.length > 0
        ? createGoogleVerifier({ clientIds, keySetUrl: GOOGLE_KEY_SET_URL })
        : null,
  };
}
