export const FITNESS_WINDOW_DAYS = 90;

export const COOPER_METHOD =
  'Cooper 12-minute run: (distance m − 504.9) / 44.73';

/** VO2max in mL/kg/min, to one decimal, from the metres run in 12 minutes (Cooper, JAMA 1968, in metric form). */
export const cooperVo2max = (distanceM: number): number =>
  Math.round(((distanceM - 504.9) / 44.73) * 10) / 10;
