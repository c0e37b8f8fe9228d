import type { ComponentChildren, VNode } from 'preact';
import { useWording } from './parts';

// A control's `path` names one of the member's choices, and its value is JSON. See page.js.

type Action = 'sandbox' | 'reconnect' | 'preview' | 'save' | 'restart';

export function Button(props: {
  action: Action;
  look?: 'quiet' | 'option' | 'option row' | 'note red';
  sets?: { path: string; value: unknown };
  children: ComponentChildren;
}): VNode {
  const { action, look, sets } = props;
  return (
    <button
      type="button"
      class={look}
      data-action={action}
      name={sets?.path}
      value={sets && JSON.stringify(sets.value)}
    >
      {props.children}
    </button>
  );
}

export function BackButton({ label }: { label?: string }): VNode {
  const { back } = useWording().texts.links;
  return (
    <Button action="restart" look="quiet">
      {label ?? back}
    </Button>
  );
}

export function Field(props: {
  label: string;
  children: ComponentChildren;
}): VNode {
  return (
    <label class="tight">
      <span class="caption">{props.label}</span>
      {props.children}
    </label>
  );
}

export function Select<Value>(props: {
  label: string;
  path: string;
  value: Value;
  options: readonly (readonly [Value, string])[];
  /** Leaves the view as it is on a change. */
  isSilent?: boolean;
}): VNode {
  return (
    <Field label={props.label}>
      <select
        name={props.path}
        data-action={!props.isSilent ? 'preview' : undefined}
      >
        {props.options.map(([value, text]) => (
          <option
            key={text}
            value={JSON.stringify(value)}
            selected={value === props.value}
          >
            {text}
          </option>
        ))}
      </select>
    </Field>
  );
}

export function Checkbox(props: {
  label: string;
  path: string;
  checked: boolean;
  on: unknown;
  off: unknown;
}): VNode {
  return (
    <label class="row">
      <input
        type="checkbox"
        name={props.path}
        checked={props.checked}
        value={JSON.stringify(props.on)}
        data-off={JSON.stringify(props.off)}
        data-action="preview"
      />
      {props.label}
    </label>
  );
}
