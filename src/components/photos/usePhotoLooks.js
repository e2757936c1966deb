import { reportFailure } from "../../state/failures.js";
import { useApp } from "../../state/hooks.js";
import { framesOfModel, hasPhotoModel, loadPhotoParts } from "../../state/photos/photoModel.js";
import { useLoaded } from "../useLoaded.js";

const layerOf = ({ photo, colour, ...scan }) => (photo ? { scan, picturePath: photo.smallPath } : { scan, colour });

async function loadLook(app, record) {
  const layers = (await loadPhotoParts(app, record)).map(layerOf);
  return { labelKey: "photoModel.look", icon: "image-outline", layersOf: () => layers };
}

/** The viewer's Photo look in a list, which is empty until the capture has a photo model and that is loaded. */
export function usePhotoLooks(record) {
  const app = useApp();
  const version =
    hasPhotoModel(record) && `${record.photoModels[0].id} ${framesOfModel(record).filter(Boolean).length}`;
  const load = () => version && loadLook(app, record).catch((error) => reportFailure(app, error));
  const { value: look, isCurrent } = useLoaded(version, load);
  return look && isCurrent ? [look] : [];
}
