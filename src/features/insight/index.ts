export { INSIGHT_BOX_BOTTOM_OFFSET } from "./InsightBox";
export { InsightSection } from "./InsightSection";
export { useDeleteInsight } from "./useDeleteInsight";
export { UnsendableInsightCard } from "./UnsendableInsightCard";
