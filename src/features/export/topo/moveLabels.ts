import type { Contact } from '@/canvas/shapes/poseFrames';
import { getTopoPoints, REST_COLOR } from '@/canvas/shapes/topoShapes';
import { getBounds } from '@/domain/geometry';
import { getLimbSide, isHand } from '@/domain/pose';
import type { Limb, Point } from '@/domain/types';
import { strings } from '@/strings';
import { holdRoleColors, wallColors } from '@/theme/colors';

import type { RouteGeometry } from '../rules/routeGeometry';

/** With more moves than this, the foot moves are not numbered. */
const MAX_FULLY_NUMBERED_MOVE_COUNT = 16;

export interface MoveNumber {
  moveNumber: number;
  limb: Limb;
  isRelease: boolean;
}

/** The moves that go to, or let go of, one hold or free point. */
export interface NumberGroup {
  contact: Contact;
  numbers: MoveNumber[];
  /** A unit vector that leads away from the line. */
  direction: Point;
}

/** A word about a point of the line. */
export interface TopoTag {
  text: string;
  color: string;
  point: Point;
  isSection: boolean;
}

export function omitsFootMoves({ steps }: RouteGeometry): boolean {
  const limbs = steps.flatMap(({ changedLimbs }) => changedLimbs);
  return steps.length > MAX_FULLY_NUMBERED_MOVE_COUNT && limbs.some(isHand) && !limbs.every(isHand);
}

function isHorizontal(points: Point[]): boolean {
  const { width, height } = getBounds(points, 0);
  return width > 2 * height;
}

/** A release is numbered only if its move places no limb. */
export function groupMoveNumbers(route: RouteGeometry): NumberGroup[] {
  const isHandsOnly = omitsFootMoves(route);
  const linePoints = getTopoPoints(route);
  const isTraverse = isHorizontal(linePoints.filter((point) => point !== undefined));
  const groups = new Map<string, NumberGroup>();
  route.transitions.forEach(({ from, to }, index) => {
    const placedLimbs = to.changedLimbs.filter((limb) => to.contacts[limb]);
    const isRelease = placedLimbs.length === 0;
    for (const limb of isRelease ? to.changedLimbs : placedLimbs) {
      const contact = to.contacts[limb] ?? from.contacts[limb];
      if (!contact || (isHandsOnly && !isHand(limb))) continue;
      const side = Math.sign(contact.x - (linePoints[index] ?? contact).x) || getLimbSide(limb);
      const direction = isTraverse ? { x: 0, y: isHand(limb) ? -1 : 1 } : { x: side, y: 0 };
      const key = `${contact.x} ${contact.y}`;
      const group = groups.get(key) ?? { contact, numbers: [], direction };
      group.numbers.push({ moveNumber: route.steps[index].moveIndex + 1, limb, isRelease });
      groups.set(key, group);
    }
  });
  return [...groups.values()];
}

/** The start, the finish, and each section, rest and clip. */
export function listTopoTags(route: RouteGeometry): TopoTag[] {
  const { topo } = strings.exportScreen;
  const { holdRoles } = strings.wallEditor;
  const lastHand = route.steps.flatMap(({ changedLimbs }) => changedLimbs).findLast(isHand);
  return getTopoPoints(route).flatMap((point, index) => {
    const { move, moveIndex, clip } = route.steps[index];
    const clipPoint = route.clipPointsByMove[index];
    const tags: TopoTag[] = [];
    function addTag(text: string, color: string, target = point): void {
      if (target) tags.push({ text, color, point: target, isSection: false });
    }

    if (moveIndex === 0) addTag(holdRoles.start, holdRoleColors.start);
    else if (moveIndex === route.betaMoveCount - 1) {
      addTag(
        holdRoles.finish,
        holdRoleColors.finish,
        lastHand && route.contactsByMove[index][lastHand],
      );
    }
    if (move.technique === 'rest') addTag(topo.rest(moveIndex + 1), REST_COLOR);
    if (clip) {
      addTag(topo.clipActions[clip.action](moveIndex + 1), wallColors.protection, clipPoint);
    }
    if (point && move.sectionName !== null) {
      tags.push({ text: move.sectionName, color: wallColors.foreground, point, isSection: true });
    }
    return tags;
  });
}
