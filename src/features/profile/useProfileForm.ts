import { useEffect } from "react";
import { useForm, type Control } from "react-hook-form";

import { callApi, hasErrorCode, queryClient, useErrorMessage } from "@/api";
import { useDiscardConfirmation, useSnackbar } from "@/components/shared";
import { useTranslation } from "@/i18n";
import { useAppNavigation } from "@/navigation";
import { useSessionStore, type CurrentUser } from "@/stores/sessionStore";
import { normalizeLine } from "@/utils/text";

export interface ProfileValues {
  displayName: string;
  bio: string;
}

interface ProfileForm {
  control: Control<ProfileValues>;
  canSave: boolean;
  isSaving: boolean;
  /** A failure that belongs to neither field. */
  saveError?: string;
  save: () => void;
}

async function saveProfile({ displayName, bio }: ProfileValues): Promise<void> {
  const body = { displayName: normalizeLine(displayName), bio: normalizeLine(bio) };
  const user = await callApi((api) => api.PATCH("/me", { body }));
  useSessionStore.getState().setUser(user);
  // The name is part of cached profiles, articles and discussions.
  void queryClient.invalidateQueries();
}

/** Saves the profile and leaves the screen. Leaving with unsaved changes asks first. */
export function useProfileForm(user: CurrentUser): ProfileForm {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError, formState } = useForm<ProfileValues>({
    defaultValues: { displayName: user.displayName ?? "", bio: user.bio },
    mode: "onChange",
  });
  const { isDirty, isSubmitting, isSubmitSuccessful, errors } = formState;

  useDiscardConfirmation(isDirty && !isSubmitSuccessful);

  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  const save = handleSubmit(async (values) => {
    try {
      await saveProfile(values);
      showSnackbar(t("profile.edit.saved"));
    } catch (error) {
      const field = hasErrorCode(error, "content_rejected") ? error.body.field : undefined;
      const name = field === "displayName" || field === "bio" ? field : "root";
      setError(name, { message: getErrorMessage(error) });
    }
  });

  return {
    control,
    canSave: isDirty && !errors.displayName && !errors.bio,
    isSaving: isSubmitting,
    saveError: errors.root?.message,
    save: () => void save(),
  };
}
