import { formatCount } from './formatCount';

export const wallEditor = {
  tools: { hold: 'Hold', protection: 'Protection', text: 'Text', select: 'Select' },
  hints: {
    firstHold: 'Tap the wall to mark a hold. Pinch to zoom.',
    nextHold: 'Pick this hold’s type, or tap the next hold.',
    firstProtection: 'Tap the wall to mark a bolt or a placement.',
    nextProtection: (name: string): string => `Tap the next piece, or pick to change ${name}.`,
    changedProtection: (oldName: string, newName: string): string =>
      `Changed ${oldName} to ${newName}. Undo restores it.`,
    text: 'Tap the wall where the text should go.',
    select: 'Tap a mark to edit it, or drag it to move it.',
  },
  nothingSelected: 'Nothing selected',
  annotationOfTotal: (description: string, itemNumber: number, itemCount: number): string =>
    `${description}, ${itemNumber} of ${itemCount}`,
  size: 'Size',
  rotation: 'Rotation',
  holdTabs: { type: 'Type', size: 'Size', label: 'Label', media: 'Media' },
  holdRoles: { start: 'Start', finish: 'Finish' },
  holdType: 'Hold type',
  holdLabel: 'Hold label',
  holdLabelPlaceholder: 'the tooth',
  deleteHold: 'Delete hold',
  deleteHoldTitle: 'Delete this hold?',
  holdUsage: (positionCount: number): string =>
    positionCount === 1
      ? '1 limb position uses it. It will stay on the rock as a free point.'
      : `${positionCount} limb positions use it. They will stay on the rock as free points.`,
  holdMediaWarning: 'Its close-ups and voice notes go with it.',
  protectionKind: 'Protection kind',
  protectionNote: 'Note',
  protectionNotePlaceholder: '0.5 purple',
  deleteProtection: 'Delete piece',
  deleteProtectionTitle: 'Delete this piece?',
  protectionUsage: (moveCount: number): string =>
    `It is clipped in ${formatCount(moveCount, 'move')}. Only the clip is removed there.`,
  newLabelTitle: 'Add text',
  labelText: 'Text on the wall',
  deleteLabel: 'Delete text',
};
