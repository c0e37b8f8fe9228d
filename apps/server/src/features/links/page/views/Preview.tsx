import type { Day } from '@finance-habit/core/calendar';
import type { VNode } from 'preact';
import {
  changesAnything,
  sumOf,
  type ImportReport,
} from '../../../../pipeline/imports';
import { BackButton, Button } from './controls';
import { FileCard } from './FileCard';
import { Note, Title, useWording } from './parts';

export function Preview(props: { report: ImportReport; today: Day }): VNode {
  const { report, today } = props;
  const { preview, replace } = useWording().texts.links;
  const added = sumOf(report, 'added');

  function saveLabel(): string {
    if (report.clearsSample) return preview.clearAndSave;
    if (added > 0) return preview.save(added);
    return changesAnything(report) ? preview.saveChanges : preview.nothingNew;
  }

  return (
    <>
      <Title text={preview.title} lead={preview.lead} />
      {report.clearsSample && <Note hue="amber">{replace.note}</Note>}
      {report.files.map((file) => (
        <FileCard
          key={file.index}
          file={file}
          today={today}
          isAlone={report.files.length === 1}
        />
      ))}
      <BackButton label={preview.otherFiles} />
      {report.isReady && (
        <div class="pinned">
          <Button
            action="save"
            sets={{ path: 'replace', value: report.clearsSample }}
          >
            {saveLabel()}
          </Button>
        </div>
      )}
      {!report.isReady && report.files.some(({ stored }) => stored) && (
        <p class="pinned hint">{preview.blocked}</p>
      )}
    </>
  );
}
