/** Whether at most one insertion, deletion, substitution or swap of adjacent characters differs. */
export function isWithinOneTypo(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1) return false;

  let start = 0;
  while (start < first.length && first[start] === second[start]) start += 1;

  let firstEnd = first.length;
  let secondEnd = second.length;
  while (firstEnd > start && secondEnd > start && first[firstEnd - 1] === second[secondEnd - 1]) {
    firstEnd -= 1;
    secondEnd -= 1;
  }

  const firstDifferenceLength = firstEnd - start;
  const secondDifferenceLength = secondEnd - start;
  if (firstDifferenceLength <= 1 && secondDifferenceLength <= 1) return true;
  return (
    firstDifferenceLength === 2 &&
    secondDifferenceLength === 2 &&
    first[start] === second[start + 1] &&
    first[start + 1] === second[start]
  );
}
