// Not `selectTextOnFocus`: it waits for a timeout, which swallows a fast typist's first digit.
export function selectText(field: HTMLInputElement): void {
  field.select();
}
