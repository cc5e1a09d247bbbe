import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { containsPoint, toNormalizedPoint, toPixelPoint } from '@/domain/geometry';
import type { Point, Rect } from '@/domain/types';
import { loadImage } from '@/storage/loadImage';
import { detectHolds } from '@/vision/segmentation/detectHolds';
import { readIndexedImage } from '@/vision/segmentation/readIndexedImage';

import { loadNodeSkia } from '../node/nodeDrawingContext';
import { createNodeFileStore } from '../node/nodeFileStore';

const pointSchema = z.object({ x: z.number(), y: z.number() });
const sizeSchema = z.object({ width: z.number(), height: z.number() });
const labelsSchema = sizeSchema.extend({
  holds: z.array(pointSchema.and(sizeSchema)),
  routes: z.array(z.object({ color: z.string(), tap: pointSchema, holdIndexes: z.array(z.int()) })),
});

interface Counts {
  matched: number;
  found: number;
  labelled: number;
}

/** A centre matches the first box that contains it and has no match yet. */
function countMatches(centers: Point[], boxes: Rect[]): number {
  const matchedBoxes = new Set<Rect>();
  for (const center of centers) {
    const box = boxes.find(
      (candidate) => !matchedBoxes.has(candidate) && containsPoint(candidate, center),
    );
    if (box) matchedBoxes.add(box);
  }
  return matchedBoxes.size;
}

function printScores(groupName: string, { matched, found, labelled }: Counts): void {
  const [precision, recall, f1] = [found, labelled, (found + labelled) / 2].map((total) =>
    total > 0 ? (matched / total).toFixed(3) : 'n/a',
  );
  console.log(
    `${groupName} (${labelled} holds): precision ${precision}, recall ${recall}, F1 ${f1}`,
  );
}

async function evaluateHoldDetection(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { output: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run eval:holds -- <directory> [--output <file>]');
  }
  const [directory] = positionals;
  const skia = await loadNodeSkia();
  const chromaticCounts = { matched: 0, found: 0, labelled: 0 };
  const neutralCounts = { ...chromaticCounts };
  const centersByPhoto: Record<string, Point[][]> = {};

  for (const fileName of readdirSync(directory).filter((name) => name.endsWith('.json'))) {
    const photoName = path.parse(fileName).name;
    const labels = labelsSchema.parse(
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    );
    const photo = await loadImage(skia, createNodeFileStore(directory), `${photoName}.jpg`);
    if (!photo) throw new Error(`${fileName} has no readable ${photoName}.jpg beside it`);
    const image = await readIndexedImage(skia, photo);
    photo.dispose();

    centersByPhoto[photoName] = labels.routes.map(({ color, tap, holdIndexes }) => {
      const centers = detectHolds(image, toNormalizedPoint(tap, labels)).map((hold) =>
        toPixelPoint(hold, labels),
      );
      const counts = color === 'black' || color === 'white' ? neutralCounts : chromaticCounts;
      counts.matched += countMatches(
        centers,
        holdIndexes.map((index) => labels.holds[index]),
      );
      counts.found += centers.length;
      counts.labelled += holdIndexes.length;
      return centers;
    });
  }

  printScores('Coloured', chromaticCounts);
  printScores('Black and white', neutralCounts);
  if (values.output) writeFileSync(values.output, JSON.stringify(centersByPhoto));
}

evaluateHoldDetection().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
