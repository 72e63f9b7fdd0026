import { Component } from "react";

/** Stands in for the library parts that `metro.config.js` leaves out of the web build. */
export default class UnusedOnWeb extends Component {
  override render(): never {
    throw new Error("This part is left out of the web build. See metro.config.js.");
  }
}
