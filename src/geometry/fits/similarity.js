// A similarity turns, shifts and scales evenly, and never mirrors. A pair is `{ from, to }`, two points.
import { sum } from "d3-array";
import { determinant, Matrix, SingularValueDecomposition } from "ml-matrix";
import { fromAxes, transformPoint } from "../transform.js";
import { meanPoint, subtract } from "../vector3.js";

const centred = (points) => new Matrix(points).subRowVector(meanPoint(points));

/** The standard deviation of points along each of their three main directions, the largest first. */
export function mainSpreadsOf(points) {
  const { diagonal } = new SingularValueDecomposition(centred(points));
  return diagonal.map((value) => value / Math.sqrt(points.length));
}

/** The similarity that takes each `from` nearest to its `to`, as a transform. This is Umeyama's method. */
export function fitSimilarity(pairs) {
  const [sources, targets] = [pairs.map((pair) => pair.from), pairs.map((pair) => pair.to)];
  const source = centred(sources);
  const parts = new SingularValueDecomposition(centred(targets).transpose().mmul(source));
  const [left, right] = [parts.leftSingularVectors, parts.rightSingularVectors];
  const signs = [1, 1, Math.sign(determinant(left) * determinant(right))];
  const turn = left.mmul(Matrix.diag(signs)).mmul(right.transpose());
  const factor = sum(parts.diagonal, (value, index) => value * signs[index]) / source.norm() ** 2;

  const axes = turn.mul(factor).transpose().to2DArray();
  return fromAxes(axes, subtract(meanPoint(targets), transformPoint(fromAxes(axes, [0, 0, 0]), meanPoint(sources))));
}
