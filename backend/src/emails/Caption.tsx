/** @jsxImportSource preact */
import type { ComponentChildren, JSX } from 'preact';

import { styles } from './emailStyles';

export default function Caption({ children }: { children: ComponentChildren }): JSX.Element {
  return (
    <p class="muted" style={styles.caption}>
      {children}
    </p>
  );
}
