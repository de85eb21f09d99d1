export interface StepProps {
  draftId: string;
}
