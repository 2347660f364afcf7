import {figure} from './figure';
import {formula} from './formula';
import {graph2d} from './graph2d';
import {graph3d} from './graph3d';
import {image} from './image';
import {shape} from './shape';
import {text} from './text';

/**
 * What each kind of item does:
 * - `defaults`: the payload's optional fields.
 * - `draw(payload, size)`: its picture, whose size becomes the item's.
 * - `resize(item, size)`: its payload once a handle has asked for that size.
 * - `sizing`: 'scale' keeps its proportions, 'wrap' takes only a width, and
 *   'free' takes both.
 * - `revise(payload, changes)`, if changing one field affects another.
 * - `hit(item, point, slop)`, if only part of its box can be touched.
 * - `liesOver`, if it marks other items and so never pushes them away.
 * - `files(payload)`, if it shows files from the document's folder.
 * - `sourceFiles(payload)`, if its editor needs others.
 */
export const KINDS = {figure, formula, graph2d, graph3d, image, shape, text};
