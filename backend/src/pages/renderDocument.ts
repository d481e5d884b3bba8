import type { JSX } from 'preact';
import { renderToString } from 'preact-render-to-string';

export function renderDocument(htmlElement: JSX.Element): string {
  return `<!doctype html>${renderToString(htmlElement)}`;
}
