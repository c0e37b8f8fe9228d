import type { ComponentChildren, VNode } from 'preact';
import {
  changesAnything,
  sumOf,
  type ImportReport,
} from '../../../../pipeline/imports';
import { Tile, useWording, type Hue, type IconName } from './parts';

/** A view that says one thing, with its buttons below. */
export function Outcome(props: {
  icon: IconName;
  hue: Hue;
  title: string;
  body: string;
  children?: ComponentChildren;
}): VNode {
  return (
    <div class="stack centred">
      <Tile icon={props.icon} hue={props.hue} />
      <h1 tabindex={-1}>{props.title}</h1>
      <p>{props.body}</p>
      {props.children}
    </div>
  );
}

export function Done(props: {
  report: ImportReport | undefined;
  returnUrl: string | undefined;
}): VNode {
  const { report, returnUrl } = props;
  const { done, preview, backToApp } = useWording().texts.links;
  const uploadTitle =
    report && (changesAnything(report) ? done.saved : done.unchanged);
  return (
    <Outcome
      icon="tick"
      hue="green"
      title={uploadTitle ?? done.linked}
      body={done.close}
    >
      {report && (
        <strong>
          {preview.counts(
            sumOf(report, 'added'),
            sumOf(report, 'alreadyThere'),
          )}
        </strong>
      )}
      {returnUrl && (
        <a class="button" href={returnUrl}>
          {backToApp}
        </a>
      )}
    </Outcome>
  );
}
