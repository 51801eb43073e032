export default function TimeOverlayTrigger({ children }) {
  return children;
}
