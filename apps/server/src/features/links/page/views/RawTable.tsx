import type { VNode } from 'preact';

/** The member's own rows, as the file spells them. */
export function RawTable(props: {
  label: string;
  headers?: readonly string[];
  rows: readonly (readonly string[])[];
}): VNode {
  return (
    <div class="sheet" role="group" aria-label={props.label} tabindex={0}>
      <table>
        {props.headers && (
          <tr>
            {props.headers.map((header, index) => (
              <th key={index}>{header}</th>
            ))}
          </tr>
        )}
        {props.rows.map((cells, row) => (
          <tr key={row}>
            {cells.map((cell, index) => (
              <td key={index}>{cell}</td>
            ))}
          </tr>
        ))}
      </table>
    </div>
  );
}
