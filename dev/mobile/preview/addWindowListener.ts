import * as v from 'valibot';

/** Passes the `detail` of each CustomEvent named `eventName` to `listener`, until unsubscribed. */
export function addWindowListener<Detail>(
  eventName: string,
  schema: v.GenericSchema<unknown, Detail>,
  listener: (detail: Detail) => void,
): () => void {
  const handleEvent = (event: Event): void =>
    listener(v.parse(v.object({ detail: schema }), event).detail);
  window.addEventListener(eventName, handleEvent);
  return () => window.removeEventListener(eventName, handleEvent);
}
