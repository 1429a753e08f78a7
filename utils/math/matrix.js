// A matrix is an immutable row-major array of 9 numbers that acts on column vectors.

/** Returns `matrix · vector`. */
export function transformVector(matrix, { x, y, z }) {
  'worklet';
  return {
    x: matrix[0] * x + matrix[1] * y + matrix[2] * z,
    y: matrix[3] * x + matrix[4] * y + matrix[5] * z,
    z: matrix[6] * x + matrix[7] * y + matrix[8] * z,
  };
}

/** Returns the transpose of `m`, which is its inverse if `m` is a rotation. */
export function transposeMatrix(m) {
  'worklet';
  return [m[0], m[3], m[6], m[1], m[4], m[7], m[2], m[5], m[8]];
}

/** Returns `a · b`, which applies `b` first. */
export function multiplyMatrices(a, b) {
  'worklet';
  const product = [];
  for (let rowOffset = 0; rowOffset < 9; rowOffset += 3) {
    for (let column = 0; column < 3; column++) {
      product[rowOffset + column] =
        a[rowOffset] * b[column] +
        a[rowOffset + 1] * b[column + 3] +
        a[rowOffset + 2] * b[column + 6];
    }
  }
  return product;
}

/** Returns the matrix of a right-handed rotation by `angleRad` about the x axis. */
export function createRotationX(angleRad) {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return [1, 0, 0, 0, cos, -sin, 0, sin, cos];
}

/** Returns the matrix of a right-handed rotation by `angleRad` about the y axis. */
export function createRotationY(angleRad) {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return [cos, 0, sin, 0, 1, 0, -sin, 0, cos];
}

/** Returns the matrix of a right-handed rotation by `angleRad` about the z axis. */
export function createRotationZ(angleRad) {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}
