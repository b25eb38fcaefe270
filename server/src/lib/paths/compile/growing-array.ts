/** A typed array that is appended to: a country's numbers would not fit the JavaScript heap. */
export class GrowingArray<Values extends Int32Array | Float64Array> {
  length = 0;
  #values: Values;
  readonly #Type: new (length: number) => Values;

  constructor(Type: new (length: number) => Values) {
    this.#Type = Type;
    this.#values = new Type(1024);
  }

  push(value: number): void {
    if (this.length === this.#values.length) {
      const larger = new this.#Type(this.length * 2);
      larger.set(this.#values);
      this.#values = larger;
    }
    this.#values[this.length++] = value;
  }

  /** A view of what was pushed. */
  finish(): Values {
    return this.#values.subarray(0, this.length) as Values;
  }
}
