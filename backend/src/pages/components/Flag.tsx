/** @jsxImportSource preact */
import type { JSX } from 'preact';

export default function Flag({ countryCode }: { countryCode: string }): JSX.Element {
  return <img class="flag" src={`/assets/flags/${countryCode.toLowerCase()}.svg`} alt="" />;
}
