import Button from "../Button.js";

/** A panel's main action: the large button under the thumb. */
export default function MainButton(props) {
  return <Button className="min-h-[60px] flex-1" {...props} />;
}
