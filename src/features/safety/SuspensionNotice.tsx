import type { ReactElement } from "react";

import { useCurrentUser } from "@/stores/sessionStore";

import { RemovalNotice } from "./RemovalNotice";

/** Renders nothing unless the member's writing is suspended. */
export function SuspensionNotice(): ReactElement | null {
  const user = useCurrentUser();
  if (!user?.suspensionRuleId) return null;
  return <RemovalNotice targetType="user" targetId={user.id} ruleId={user.suspensionRuleId} />;
}
