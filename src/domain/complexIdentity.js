function parseComplexId(complexId) {
  const [dongCode, riName, type, parcelNumber, nameHash] = complexId.split('_');
  return { dongCode, riName, type, parcelNumber, nameHash };
}

/** Returns the codes of the current dongs that can contain the complex with `complexId`. */
export function findCandidateDongCodes(complexId, regionIndex) {
  const { dongCode } = parseComplexId(complexId);
  return regionIndex.findCurrentRegions(dongCode).map((dong) => dong.code);
}

/**
 * Resolves a stored id among the `complexes` of its candidate dongs: by id, then by parcel and
 * name (a new dong code), then to the only complex of its type on its parcel (a new name).
 */
export function resolveComplex(complexId, complexes) {
  const exactMatch = complexes.find((complex) => complex.id === complexId);
  if (exactMatch) return exactMatch;

  const { riName, type, parcelNumber, nameHash } = parseComplexId(complexId);
  const parcelComplexes = complexes.filter((complex) =>
    complex.id.includes(`_${riName}_${type}_${parcelNumber}_`),
  );
  const nameMatch = parcelComplexes.find((complex) => complex.id.endsWith(`_${nameHash}`));
  if (nameMatch) return nameMatch;

  return parcelNumber !== '' && parcelComplexes.length === 1 ? parcelComplexes[0] : null;
}
