import { View } from "react-native";
import { MATERIALS } from "../../measuring/materials/materials.js";
import { useFormat } from "../../state/hooks.js";
import { LONGEST_NAME } from "../../utils/typedNames.js";
import Card from "../Card.js";
import NumberField from "../forms/NumberField.js";
import TextField from "../forms/TextField.js";
import Segments from "../Segments.js";
import SourceList from "./SourceList.js";

/** The size and the inputs of an estimate. `form` is from useEstimateForm. */
export default function EstimateFields({ material, form }) {
  const { t } = useFormat();
  return (
    <>
      <Card className="gap-2">
        {form.sourceList.amounts.length > 0 && (
          <Segments
            label={t("materials.base")}
            options={[
              { value: false, label: t("materials.measuredSize") },
              { value: true, label: t("materials.typedSize") },
            ]}
            value={form.isTyped}
            onChange={form.setTyped}
          />
        )}
        {form.isTyped ? (
          <NumberField
            label={t(`materials.sizes.${MATERIALS[material].measuredAs}`)}
            isLarge
            {...form.numberField("base")}
          />
        ) : (
          <SourceList {...form.sourceList} />
        )}
      </Card>
      <Card>
        <View className="flex-row flex-wrap gap-3">
          {form.inputNames.map((name) => (
            <NumberField
              key={name}
              label={t(`materials.inputs.${name}`)}
              className="grow basis-2/5"
              {...form.numberField(name)}
            />
          ))}
        </View>
        <TextField
          label={t("materials.product")}
          placeholder={t("materials.optional")}
          problem={form.isLabelTooLong ? t("typing.nameTooLong", { limit: LONGEST_NAME }) : null}
          {...form.labelField}
        />
      </Card>
    </>
  );
}
