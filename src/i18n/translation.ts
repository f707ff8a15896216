/** The keys of an English resource, without the `_one` plural forms that Chinese lacks. */
export type Translation<Resource> = {
  [Key in keyof Resource as Key extends `${string}_one` ? never : Key]: Resource[Key] extends string
    ? string
    : Translation<Resource[Key]>;
};
