import AppText from "./AppText.js";
import Card from "./Card.js";
import DataTable from "./DataTable.js";

/** The table and notes of a report's section, on screen. */
export default function SectionCard({ section: { title, table, notes = [] }, ...tableProps }) {
  return (
    <Card title={title}>
      <DataTable table={table} {...tableProps} />
      {notes.map((note) => (
        <AppText key={note} variant="note">
          {note}
        </AppText>
      ))}
    </Card>
  );
}
