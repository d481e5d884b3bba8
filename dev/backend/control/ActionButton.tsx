/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';

import type { ControlActions } from './controlActions';

type Props<Name extends keyof ControlActions> = {
  action: Name;
  input: Parameters<ControlActions[Name]>[0];
  isDisabled?: boolean;
  /** Makes the button a switch. */
  isChecked?: boolean;
  children: ComponentChildren;
};

/** static/control.js posts `input` to the action on a click. */
export default function ActionButton<Name extends keyof ControlActions>({
  action,
  input,
  isDisabled,
  isChecked,
  children,
}: Props<Name>): VNode {
  return (
    <button
      type="button"
      role={isChecked === undefined ? undefined : 'switch'}
      aria-checked={isChecked}
      disabled={isDisabled}
      data-action={action}
      data-input={JSON.stringify(input)}
    >
      {children}
    </button>
  );
}
