import { View } from "react-native";
import { useFormat } from "../../state/hooks.js";
import NumberField from "../forms/NumberField.js";

function labelKeyOf(name, names) {
  if (name === "offsetM") return "rooms.fromLeftCorner";
  return name === "maxHeightM" && names.length === 1 ? "plans.columns.heightM" : `plans.columns.${name}`;
}

/** The fields of a form from useSizesForm, two to a row. Those in the first row are large. */
export default function SizeFields({ form: { names, field } }) {
  const { t } = useFormat();
  return (
    <View className="flex-row flex-wrap gap-2">
      {names.map((name, index) => (
        <NumberField
          key={name}
          label={t(labelKeyOf(name, names))}
          isLarge={index < 2}
          className="w-2/5 grow"
          {...field(name)}
        />
      ))}
    </View>
  );
}
