/** Never drawn: the stack's gate sends each user to their own home. */
export default function Start() {
  return null;
}
