import { max, sum } from "d3-array";
import { useWindowDimensions, View } from "react-native";
import { numericColumnsOf, rowsAsText } from "../exports/table.js";
import { NO_VALUE } from "../i18n/format.js";
import { useFormat } from "../state/hooks.js";
import { mergeClasses } from "../utils/mergeClasses.js";
import { colours } from "../utils/theme.js";
import AppText from "./AppText.js";
import FactRow from "./FactRow.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";
import { useViewSize } from "./useViewSize.js";

const CHARACTER_WIDTH = 8.4;
const COLUMN_GAP = 8;
const PENCIL_SIZE = 16;

const longestWord = (text) => max(text.split(" "), (word) => word.length);

/** The columns that have something in them, each with the least width at which no word or number breaks. */
function columnsToShow(table, rows, fontScale) {
  const isNumeric = numericColumnsOf(table);
  return table.columns.flatMap(({ heading }, index) => {
    const longestCell = max(rows, (row) => (isNumeric[index] ? row[index].length : longestWord(row[index])));
    const width = Math.max(longestCell, longestWord(heading)) * CHARACTER_WIDTH * fontScale;
    const isUsed = table.rows.some((row) => (row[index] ?? "") !== "");
    return isUsed ? [{ index, heading, width, isNumeric: isNumeric[index] }] : [];
  });
}

function GridRow({ columns, cells, isHeading }) {
  return (
    <View accessible className={mergeClasses("flex-row gap-2 py-2", isHeading && "items-end pt-0")}>
      {columns.map(({ index, width, isNumeric }) => (
        <AppText
          key={index}
          variant={isHeading ? "tiny" : "note"}
          className={mergeClasses(isHeading ? "text-ink-quiet" : "text-ink", isNumeric && "text-right font-strong")}
          style={{ flex: width }}
        >
          {cells[index]}
        </AppText>
      ))}
    </View>
  );
}

function StackedRow({ columns, cells }) {
  const filled = columns.filter(({ index }) => !["", NO_VALUE].includes(cells[index]));
  return (
    <View className="py-2">
      {filled.map(({ index, heading, isNumeric }) =>
        index === 0 && !isNumeric ? (
          <AppText key={index} variant="strong" className="text-blue-deep">
            {cells[index]}
          </AppText>
        ) : (
          <FactRow key={index} name={heading} value={cells[index]} />
        ),
      )}
    </View>
  );
}

function EditableRow({ label, onPress, children }) {
  return (
    <Touchable label={label} onPress={onPress} className="flex-row items-center gap-2">
      <View className="flex-1">{children}</View>
      <Icon name="pencil" size={PENCIL_SIZE} colour={colours.blue.deep} />
    </Touchable>
  );
}

/**
 * A table from exports/table.js. Where its columns do not fit side by side, each row becomes a short list.
 * `onEditRow(index)` makes the rows tappable, and `warnedRow` is the index of one to point out.
 */
export default function DataTable({ table, onEditRow, warnedRow }) {
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const [{ width }, onLayout] = useViewSize();
  const rows = rowsAsText(table, format);
  const columns = columnsToShow(table, rows, fontScale);
  const pencilWidth = onEditRow ? PENCIL_SIZE + COLUMN_GAP : 0;
  const fits = sum(columns, (column) => column.width + COLUMN_GAP) + pencilWidth <= width + COLUMN_GAP;
  const Row = fits ? GridRow : StackedRow;
  const spoken = (cells) => columns.map(({ heading, index }) => `${heading} ${cells[index]}`).join(", ");

  return (
    <View onLayout={onLayout}>
      {fits && (
        <View style={{ paddingRight: pencilWidth }}>
          <GridRow columns={columns} cells={table.columns.map((column) => column.heading)} isHeading />
        </View>
      )}
      {rows.map((cells, index) => (
        <View key={index} className={mergeClasses("border-t border-line", index === warnedRow && "bg-orange/15")}>
          {onEditRow ? (
            <EditableRow label={spoken(cells)} onPress={() => onEditRow(index)}>
              <Row columns={columns} cells={cells} />
            </EditableRow>
          ) : (
            <Row columns={columns} cells={cells} />
          )}
        </View>
      ))}
    </View>
  );
}
