declare module 'fourier-transform' {
  /**
   * Writes the first N/2 magnitudes of the DFT of `input`, scaled by 2/N, to `output`.
   * N is the length of `input` and must be a power of two.
   */
  export default function computeMagnitudes(
    input: Float64Array,
    output: Float64Array,
  ): Float64Array;
}
