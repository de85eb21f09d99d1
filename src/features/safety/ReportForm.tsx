import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { callApi, useErrorMessage, type Schemas } from "@/api";
import { AppButton, AppTextInput } from "@/components/primitives";
import { Notice, Sheet, useDiscardConfirmation } from "@/components/shared";
import { TEXT_LIMITS, type RuleId } from "@/constants";
import { useRequireSignIn } from "@/features/signIn";
import { useTranslation } from "@/i18n";
import { isLengthValid } from "@/utils/text";

import { RulePicker } from "./RulePicker";
import type { Target } from "./target";

interface ReportFormProps {
  target: Target;
  onSent: () => void;
  onClose: () => void;
}

export function ReportForm({ target, onSent, onClose }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const requireSignIn = useRequireSignIn();
  const [ruleId, setRuleId] = useState<RuleId | null>(null);
  const [note, setNote] = useState("");
  const report = useMutation({
    mutationFn: (body: Schemas["NewReport"]) => callApi((api) => api.POST("/reports", { body })),
    onSuccess: onSent,
  });
  useDiscardConfirmation(note.trim() !== "");

  function sendReport(): void {
    // The session can expire while the form is open.
    if (ruleId && requireSignIn()) report.mutate({ ...target, ruleId, note });
  }

  return (
    <Sheet
      title={t("safety.report.title")}
      onClose={onClose}
      footer={
        <>
          <AppTextInput
            label={t("safety.report.note")}
            placeholder={t("safety.report.note")}
            isLabelHidden
            value={note}
            onChangeText={setNote}
            limits={note === "" ? undefined : TEXT_LIMITS.reportNote}
            format="paragraphs"
            multiline
            maxLines={3}
          />
          {report.error && <Notice tone="error" message={getErrorMessage(report.error)} />}
          <AppButton
            label={t("safety.report.send")}
            disabled={!ruleId || !isLengthValid(note, TEXT_LIMITS.reportNote, "paragraphs")}
            loading={report.isPending}
            onPress={sendReport}
          />
        </>
      }
    >
      <RulePicker value={ruleId} onChange={setRuleId} />
    </Sheet>
  );
}
