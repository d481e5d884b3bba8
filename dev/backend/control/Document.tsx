/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';

type Props = { title: string; scriptPath: string; children: ComponentChildren };

export default function Document({ title, scriptPath, children }: Props): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/fonts/inter/index.css" />
        <link rel="stylesheet" href="/fonts/urbanist/index.css" />
        <link rel="stylesheet" href="/control.css" />
        <script type="module" src={scriptPath} />
      </head>
      <body>{children}</body>
    </html>
  );
}
