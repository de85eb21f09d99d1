import type { ReactElement } from "react";
import { Controller } from "react-hook-form";

import { AppButton, AppTextInput } from "@/components/primitives";
import {
  Notice,
  OfflineBanner,
  ScreenHeader,
  ScreenTitle,
  ScrollScreen,
} from "@/components/shared";
import { TEXT_LIMITS } from "@/constants";
import { useTranslation } from "@/i18n";
import type { CurrentUser } from "@/stores/sessionStore";
import { countCharacters, isLengthValid } from "@/utils/text";

import { useProfileForm } from "./useProfileForm";

interface EditProfileFormProps {
  user: CurrentUser;
}

export function EditProfileForm({ user }: EditProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, canSave, isSaving, saveError, save } = useProfileForm(user);

  return (
    <ScrollScreen
      header={<ScreenHeader />}
      footer={
        <>
          {saveError ? <Notice tone="error" message={saveError} /> : null}
          <AppButton
            label={t("common.save")}
            disabled={!canSave}
            loading={isSaving}
            onPress={save}
          />
        </>
      }
    >
      <ScreenTitle title={t("profile.edit.title")} subtitle={t("profile.edit.subtitle")} />
      <OfflineBanner />
      <Controller
        control={control}
        name="displayName"
        rules={{
          validate: {
            isPresent: (name) => countCharacters(name) > 0 || t("profile.edit.nameRequired"),
            isWithinLimit: (name) => isLengthValid(name, TEXT_LIMITS.displayName),
          },
        }}
        render={({ field, fieldState }) => (
          <AppTextInput
            label={t("profile.edit.name")}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            limits={TEXT_LIMITS.displayName}
            error={fieldState.error?.message}
            autoComplete="name"
            autoCapitalize="words"
          />
        )}
      />
      <Controller
        control={control}
        name="bio"
        rules={{ validate: (bio) => isLengthValid(bio, TEXT_LIMITS.bio) }}
        render={({ field, fieldState }) => (
          <AppTextInput
            label={t("profile.edit.bio")}
            placeholder={t("profile.edit.bioPlaceholder")}
            value={field.value}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            limits={TEXT_LIMITS.bio}
            error={fieldState.error?.message}
            multiline
            minLines={3}
            submitBehavior="blurAndSubmit"
            enterKeyHint="done"
          />
        )}
      />
    </ScrollScreen>
  );
}
