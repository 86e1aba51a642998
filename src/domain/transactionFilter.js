/** A size groups the areas with the same integer part: 84.43 and 84.97 are both size 84. */
export const getSizeM2 = (areaM2) => Math.floor(areaM2);

export const getSizeRange = (sizeM2) => ({ minAreaM2: sizeM2, maxAreaM2: sizeM2 });

/** Area bounds are sizes, inclusive, and null when unbounded. */
export function createTransactionPredicate({ minAreaM2, maxAreaM2, excludesRenewals = false }) {
  const inclusiveMinAreaM2 = minAreaM2 ?? -Infinity;
  const exclusiveMaxAreaM2 = (maxAreaM2 ?? Infinity) + 1;

  return ({ areaM2, isRenewal }) =>
    areaM2 >= inclusiveMinAreaM2 && areaM2 < exclusiveMaxAreaM2 && !(excludesRenewals && isRenewal);
}
