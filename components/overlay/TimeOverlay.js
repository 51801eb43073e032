export default function TimeOverlay() {
  return null;
}
