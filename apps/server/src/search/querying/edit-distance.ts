/** How many characters must be added, dropped, replaced or swapped with a neighbour. */
export function editDistance(a: string, b: string): number {
  let twoBack: number[] = [];
  let above = Array.from({ length: b.length + 1 }, (_, column) => column);
  for (let i = 0; i < a.length; i++) {
    const row = [i + 1];
    for (let j = 0; j < b.length; j++) {
      const isSwap = i > 0 && j > 0 && a[i] === b[j - 1] && a[i - 1] === b[j];
      row.push(
        Math.min(
          (above[j] ?? 0) + Number(a[i] !== b[j]),
          (above[j + 1] ?? 0) + 1,
          (row[j] ?? 0) + 1,
          isSwap ? (twoBack[j - 1] ?? 0) + 1 : a.length + b.length
        )
      );
    }
    [twoBack, above] = [above, row];
  }
  return above[b.length] ?? 0;
}
