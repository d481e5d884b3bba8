/** @jsxImportSource preact */
import type { VNode } from 'preact';

import Document from './Document';

type Props = { previewOrigin: string };

/** The app's web build at phone width. `/preview#<token>` opens an order link in it. */
export default function PreviewPage({ previewOrigin }: Props): VNode {
  return (
    <Document title="Farhop preview" scriptPath="/preview.js">
      <main class="preview">
        <iframe
          title="Farhop"
          data-origin={previewOrigin}
          allow="clipboard-read; clipboard-write; web-share"
        />
        <a href="/" target="control">
          Control page: test cards, inbox and carrier
        </a>
      </main>
    </Document>
  );
}
