// The package's `exports` map omits its own declarations.
declare module '@openbeta/sandbag' {
  export interface GradeScale {
    isType(grade: string): boolean;
    /** The lowest and the highest score of a grade, or one number if the scale lacks it. */
    getScore(grade: string): number | [number, number];
  }

  export const Ewbank: GradeScale;
  export const French: GradeScale;
  export const UIAA: GradeScale;
  export const VScale: GradeScale;
  export const YosemiteDecimal: GradeScale;
}
