import { midpoint } from "../../geometry/vector3.js";
import { isTaped } from "../../measuring/tapedSizes.js";
import { colourOfNumber } from "../../utils/theme.js";
import { amount } from "../../utils/units.js";

/** A door has a threshold where a window has a sill. */
export function nameOfSize({ kind }, name, { t }) {
  return t(kind === "door" && name === "sillM" ? "elements.threshold" : `elements.sizes.${name}`);
}

/** A size as drawings write it, with a star if it was taped. */
export function sizeText(row, name, format) {
  return format.show("joinery", row[name]) + (isTaped(row, name) ? "*" : "");
}

/** The note that explains the star, if any of these rows has one. */
export function starNotes(rows, { t }) {
  return rows.some(({ scanned }) => Object.keys(scanned).length > 0) ? [t("elements.starNote")] : [];
}

export function tapedRemark(row, name, { t }) {
  const scanned = row.scanned[name];
  return scanned === null ? t("elements.taped") : t("elements.tapedOver", { scanned: amount("joinery", scanned) });
}

/** A table from rows of `[name, sizeM, remark]`. */
export function sizesTable(rows, { t }) {
  const columns = [
    { heading: t("report.quantity") },
    { heading: t("report.value"), quantity: "joinery" },
    { heading: t("elements.remark") },
  ];
  return { columns, rows };
}

/** Shapes for the camera or a model, from `{ name, ends }` of each size, in a colour each. */
export function sizeShapes(row, sizes, format) {
  return sizes.map(({ name, ends, labelPoint = midpoint(...ends) }, index) => ({
    colour: colourOfNumber(index + 1),
    line: ends,
    dots: ends,
    labels: [{ point: labelPoint, text: `${format.t(`elements.short.${name}`)} ${sizeText(row, name, format)}` }],
  }));
}
On branch main
Your branch is ahead of 'origin/main' by 1 commit.
  (use "git push" to publish your local commits)

Last command done (1 command done):
   pick 0c48d1f Keep a box's sizes on its front, clear of the viewer's buttons
No commands remaining.
You are currently editing a commit while rebasing branch 'main' on '635adbb'.
  (use "git commit --amend" to amend the current commit)
  (use "git rebase --continue" once you are satisfied with your changes)

Changes not staged for commit:
  (use "git add <file>..." to update what will be committed)
  (use "git restore <file>..." to discard changes in working directory)
	modified:   src/components/elements/BoxSizes.js
	modified:   src/components/elements/ElementScanPanel.js
	modified:   src/components/elements/FitPanel.js
	modified:   src/components/elements/SizeRow.js
	modified:   src/components/elements/TapedSizesModal.js
	modified:   src/components/elements/WalkRoundPanel.js
	modified:   src/components/excavation/ExcavationPage.js
	modified:   src/components/excavation/asDugScene.js
	modified:   src/components/excavation/useExcavationForm.js
	modified:   src/components/stakeout/ControlLegend.js
	modified:   src/components/stakeout/GuideReadout.js
	modified:   src/components/stakeout/LayoutCard.js
	modified:   src/components/stakeout/LayoutPreview.js
	modified:   src/i18n/en/elements.js
	modified:   src/i18n/en/furniture.js
	modified:   src/i18n/en/stakeout.js
	modified:   src/i18n/ru/elements.js
	modified:   src/i18n/ru/furniture.js
	modified:   src/i18n/ru/stakeout.js
	modified:   src/i18n/sv/elements.js
	modified:   src/i18n/sv/furniture.js
	modified:   src/i18n/sv/stakeout.js
	modified:   src/screens/FurnitureScanScreen.js
	modified:   src/screens/FurnitureScreen.js
	modified:   src/screens/OpeningScreen.js
	modified:   src/screens/StairsScreen.js
	modified:   src/screens/StakeoutLayoutScreen.js

Untracked files:
  (use "git add <file>..." to include in what will be committed)
	src/components/FigureRow.js
	src/components/elements/FoundSizes.js
	src/components/elements/ProfileCard.js
	src/components/excavation/FiguresLine.js
	src/components/forms/useKeyboardIsUp.js
	src/state/elements/trialFits.js
	src/state/excavation/fieldRules.js

no changes added to commit (use "git add" and/or "git commit -a")
