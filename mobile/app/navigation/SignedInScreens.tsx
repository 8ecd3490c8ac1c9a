import type { ReactNode } from "react";
import type { Identity } from "@/stores/session";
import { VisitorScreens } from "./VisitorScreens";

export default function SignedInScreens({ identity }: { identity: Identity }): ReactNode {
  return <VisitorScreens key={identity.role} />;
}
