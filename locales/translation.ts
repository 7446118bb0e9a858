/** Requires every key of the English texts, and Hebrew's dual plural form of each plural key. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
} & { [Key in keyof English as Key extends `${infer Stem}_other` ? `${Stem}_two` : never]: string };
