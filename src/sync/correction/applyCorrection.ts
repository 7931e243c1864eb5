import {
  buildAdhocInstance,
  deriveAdhocId,
  deriveId,
  evaluateReadings,
  getRecorderName,
} from '@trivet/domain';
import { t } from 'i18next';
import type { Check } from '../../checks/Check';
import { describeReadings } from '../describeRecord';
import type { QueueEntry } from '../queue/queueEntry';
import type { Correction } from './correctionForm';
import { listRejectionCauses, type RejectionCause } from './rejectionCauses';

type Upload = QueueEntry['upload'];

type CorrectionSource = {
  entry: QueueEntry;
  check: Pick<Check, 'name' | 'template'>;
  /** The signed-in user. */
  userId: string;
};

function applyFormValues(upload: Upload, correction: Correction): Upload {
  const { probe, dishOrSupplier, note, action, responsible } = correction;
  return {
    ...upload,
    valueC: correction.valueC ?? null,
    skipReason: correction.skipReason ?? null,
    probe,
    dishOrSupplier,
    note,
    correctiveAction:
      action === undefined
        ? null
        : {
            action,
            responsible,
            recheckValueC: correction.recheckValueC ?? null,
            recheckDueAt: upload.correctiveAction?.recheckDueAt ?? null,
          },
  };
}

function prependNote(upload: Upload, text: string): Upload {
  return {
    ...upload,
    note: [text, upload.note].filter(Boolean).join('\n') || null,
  };
}

function convertToAdhocCheck(upload: Upload, timezone: string): Upload {
  const { id, instance, deviceTime } = upload;
  const details = {
    ...instance,
    id: deriveAdhocId('corrected_instance', id),
    dueAt: deviceTime,
    adhocReason:
      instance.adhocReason ??
      t('sync.evidence.adhocReason', { time: instance.localTime }),
  };
  return { ...upload, instance: buildAdhocInstance(details, timezone) };
}

/** A custom check needs no template. It keeps the outcome that the user saw, with the temperatures in its note. */
function convertToCustomCheck(
  upload: Upload,
  { entry, check }: CorrectionSource,
): Upload {
  const { outcome } = entry.context;
  const { name } = check;
  const needsItem = upload.itemResults.length === 0 && outcome !== 'skipped';
  const customUpload: Upload = {
    ...prependNote(upload, describeReadings(upload, entry.timezone)),
    instance: {
      ...upload.instance,
      name,
      templateId: null,
      templateVersion: null,
    },
    valueC: null,
    coolingReadings: [],
    itemResults: needsItem
      ? [{ item: name, result: outcome }]
      : upload.itemResults,
  };
  return convertToAdhocCheck(customUpload, entry.timezone);
}

function resolveCause(
  upload: Upload,
  cause: RejectionCause,
  source: CorrectionSource,
): Upload {
  const { context, timezone } = source.entry;
  switch (cause) {
    case 'idReused':
      // A derived id makes a repeated correction a resend.
      return { ...upload, id: deriveId('corrected_record', upload.id) };
    case 'teamMember':
      return prependNote(
        { ...upload, teamMemberId: null },
        t('sync.evidence.recordedBy', { name: getRecorderName(context) }),
      );
    case 'author':
      return prependNote(
        { ...upload, userId: source.userId },
        t('sync.evidence.recordedBy', { name: context.userName }),
      );
    case 'schedule':
      return convertToAdhocCheck(upload, timezone);
    case 'template':
      return convertToCustomCheck(upload, source);
    default:
      return upload;
  }
}

/** Returns the entry to upload in place of a rejected one. Its times never change. */
export function applyCorrection(
  source: CorrectionSource,
  correction: Correction,
): QueueEntry {
  const { entry, check } = source;
  let upload = applyFormValues(entry.upload, correction);
  const evaluation = evaluateReadings(upload, check.template);
  const context = evaluation.isValid
    ? { ...entry.context, outcome: evaluation.outcome }
    : entry.context;

  for (const cause of listRejectionCauses(entry.fieldErrors)) {
    upload = resolveCause(upload, cause, {
      ...source,
      entry: { ...entry, context },
    });
  }
  return {
    ...entry,
    status: 'pending',
    fieldErrors: {},
    upload,
    context,
    photoName: entry.fieldErrors.photoBase64
      ? correction.photoName
      : entry.photoName,
  };
}
