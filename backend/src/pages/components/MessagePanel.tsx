/** @jsxImportSource preact */
import type { ComponentChildren, JSX } from 'preact';

import Icon, { type IconName } from './Icon';

type Props = {
  /** The name by which the page's script shows this panel. */
  name: string;
  isHidden?: boolean;
  icon: IconName;
  isSuccess?: boolean;
  title: string;
  body: string;
  children?: ComponentChildren;
};

export default function MessagePanel(props: Props): JSX.Element {
  const { name, isHidden, icon, isSuccess, title, body, children } = props;
  return (
    <section class="panel" data-panel={name} hidden={isHidden}>
      <div class="message" role="status">
        <span class={isSuccess ? 'icon-disc is-success' : 'icon-disc'}>
          <Icon name={icon} />
        </span>
        <h1>{title}</h1>
        <p>{body}</p>
      </div>
      {children}
    </section>
  );
}
