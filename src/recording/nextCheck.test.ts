import {
  buildCheckRecord,
  buildInstance,
  buildTemplateVersion,
} from '../../__tests__/support/builders';
import { buildCheck, type Check } from '../checks/Check';
import { findNextCheck } from './nextCheck';

function toInstant(localTime: string): string {
  return `2027-01-11T${localTime}:00Z`;
}

function buildFridge(unitLabel: string, localTime: string, readAt?: string) {
  const instance = buildInstance({
    id: `${unitLabel} ${localTime}`,
    unitLabel,
    localTime,
    outcome: readAt ? 'pass' : null,
  });
  const records = readAt
    ? [buildCheckRecord({ deviceTime: toInstant(readAt) })]
    : [];
  return buildCheck(instance, [buildTemplateVersion()], records);
}

function findNextId(checks: Check[], currentId: string, localTime: string) {
  const currentCheck = checks.find(check => check.instance.id === currentId)!;
  return findNextCheck(checks, currentCheck, toInstant(localTime))?.instance.id;
}

it('wraps round to an unread unit earlier in the list', () => {
  const checks = [buildFridge('Dairy', '10:00'), buildFridge('Meat', '10:00')];

  expect(findNextId(checks, 'Meat 10:00', '09:55')).toBe('Dairy 10:00');
});

it('excludes a later check of the current unit', () => {
  const checks = [buildFridge('Dairy', '10:00'), buildFridge('Dairy', '10:45')];

  expect(findNextId(checks, 'Dairy 10:00', '10:00')).toBeUndefined();
});

it('excludes a later check of a unit that was just read', () => {
  const checks = [
    buildFridge('Dairy', '10:00', '10:19'),
    buildFridge('Meat', '10:30'),
    buildFridge('Dairy', '10:45'),
  ];

  expect(findNextId(checks, 'Meat 10:30', '10:20')).toBeUndefined();
});

it('excludes a missed check of a unit that was just read', () => {
  const checks = [
    buildFridge('Dairy', '08:00'),
    buildFridge('Meat', '08:00'),
    buildFridge('Dairy', '14:00', '13:59'),
  ];

  expect(findNextId(checks, 'Meat 08:00', '14:00')).toBeUndefined();
});

it('prefers the check of the same round to a missed one', () => {
  const checks = [
    buildFridge('Dairy', '08:00'),
    buildFridge('Dairy', '14:00'),
    buildFridge('Meat', '14:00'),
  ];

  expect(findNextId(checks, 'Meat 14:00', '14:00')).toBe('Dairy 14:00');
});

it('includes a unit that was last read in the previous round', () => {
  const checks = [
    buildFridge('Meat', '10:00', '10:05'),
    buildFridge('Dairy', '11:00'),
    buildFridge('Meat', '11:00'),
  ];

  expect(findNextId(checks, 'Dairy 11:00', '10:55')).toBe('Meat 11:00');
});

it('excludes a check that would be early', () => {
  const checks = [buildFridge('Dairy', '10:00'), buildFridge('Meat', '11:01')];

  expect(findNextId(checks, 'Dairy 10:00', '10:00')).toBeUndefined();
});
