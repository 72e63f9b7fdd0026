import { Component } from "react";

/** Stands in for the library parts that `metro.config.js` leaves out of the build. */
export default class LeftOut extends Component {
  override render(): never {
    throw new Error("This part is left out of the build. See metro.config.js.");
  }
}
