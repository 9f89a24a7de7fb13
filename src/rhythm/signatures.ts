export const SIGNATURES = {
  '2/2': { beats: 2, unit: 2 },
  '3/2': { beats: 3, unit: 2 },
  '3/4': { beats: 3, unit: 4 },
  '4/4': { beats: 4, unit: 4 },
  '5/4': { beats: 5, unit: 4 },
  '6/4': { beats: 6, unit: 4 },
  '7/4': { beats: 7, unit: 4 },
  '9/4': { beats: 9, unit: 4 },
  '6/8': { beats: 6, unit: 8 },
  '7/8': { beats: 7, unit: 8 },
  '8/8': { beats: 8, unit: 8 },
  '9/8': { beats: 9, unit: 8 },
  '12/8': { beats: 12, unit: 8 },
} as const;

export type SignatureId = keyof typeof SIGNATURES;

export const SIGNATURE_IDS = Object.keys(SIGNATURES) as SignatureId[];
export const SIGNATURE_UNITS = [2, 4, 8] as const;

export function getBeatCount(signatureId: SignatureId): number {
  return SIGNATURES[signatureId].beats;
}
