/**
 * Something that cannot be done, for a reason the user should read.
 * `key` names the message in i18n/, and `values` fills its blanks.
 */
export class Refusal extends Error {
  constructor(key, values = {}, options = {}) {
    super(key, options);
    this.name = "Refusal";
    this.key = key;
    this.values = values;
  }
}
