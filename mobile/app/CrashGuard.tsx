import { reloadAppAsync } from "expo";
import { Component, type PropsWithChildren, type ReactNode } from "react";
import { StateMessage } from "@/components/ui/StateMessage";
import { COMMON } from "@/constants/wording/common";

interface State {
  crashed: boolean;
}

/** Offers a fresh start in place of a blank screen, as when part of the web app fails to load. */
export class CrashGuard extends Component<PropsWithChildren, State> {
  override state = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <StateMessage
        icon="error-outline"
        title={COMMON.crashed}
        hint={COMMON.crashedHint}
        action={{ label: COMMON.retry, onPress: () => void reloadAppAsync() }}
      />
    );
  }
}
