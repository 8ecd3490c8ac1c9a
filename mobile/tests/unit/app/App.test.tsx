import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { newReportSchema } from "@townmend/core";
import { File } from "expo-file-system";
import { useEffect } from "react";
import { Linking } from "react-native";
import { Marker } from "react-native-maps";
import { App } from "@/app/App";
// Loaded lazily by the app. Importing it here keeps its compilation out of the first test.
import "@/app/navigation/SignedInScreens";
import { beginSession, useSession } from "@/stores/session";
import { GLView } from "@/tests/support/gl";
import { loadMap, moveMap } from "@/tests/support/native-map";
import { API_URL, mockApi } from "@/tests/support/network";
import { readPicture, writePicture } from "@/tests/support/pictures";
import {
  CITIZEN,
  createPage,
  createReportPage,
  DASHBOARD,
  PLACE,
  POTHOLE,
  PUBLIC_REPORT,
  REPORT,
  STAFF,
} from "@/tests/support/responses";

jest.useFakeTimers();

const FIX = { lat: 52.1, lng: 5.1, accuracyM: 8 };
const takePhoto = async () => writePicture({ width: 3024, height: 4032 });

const camera = {
  access: async () => "granted",
  Viewfinder({ onReady }) {
    useEffect(() => onReady(takePhoto), [onReady]);
    return null;
  },
};

const position = {
  watch(onFix) {
    onFix({ ...FIX, at: Date.now() });
    return jest.fn();
  },
};

/** Renders the app signed in as `user`, or for a visitor if that is undefined. */
async function renderApp(user, routes) {
  mockApi({
    "GET /me": user,
    "GET /categories": createPage(POTHOLE),
    "GET /municipalities": createPage(),
    "GET /reports/mine": createReportPage(),
    "GET /staff/categories": createPage(POTHOLE),
    "GET /staff/reports": createReportPage(),
    ...routes,
  });
  if (user) await beginSession({ token: user.role, user });
  render(<App apiUrl={API_URL} camera={camera} position={position} />);
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name, disabled: false, busy: false }));
}

async function openTab(name) {
  await userEvent.press(await screen.findByRole("tab", { name }));
}

beforeEach(async () => {
  useSession.setState({ restored: true }, true);
  await AsyncStorage.clear();
});

describe("a citizen's report", () => {
  /** Goes from Home to Report Detail, and returns what the server received. */
  async function submitReport() {
    const received = {};
    await renderApp(CITIZEN, {
      "GET /geo/reverse": PLACE,
      "GET /reports/nearby": { possibleDuplicate: false, items: [] },
      "POST /media"({ body: [photoPart] }) {
        received.photoUri = photoPart.uri;
        received.photo = readPicture(photoPart.uri);
        return { photoKey: REPORT.photoKey };
      },
      "POST /reports"({ body }) {
        received.report = newReportSchema.parse(body);
        return { ...REPORT, id: body.id, warnings: [] };
      },
      "GET /reports/:id": () => ({ ...REPORT, id: received.report.id }),
    });
    for (const name of ["Report a problem", "Take photo", "Next", "Pothole", "Submit"])
      await pressButton(name);
    await screen.findByText(/Alderwick has your report/);
    return received;
  }

  it("has the phone's position, the category and the uploaded photo's key", async () => {
    const { report } = await submitReport();
    expect(report).toMatchObject({ ...FIX, categoryId: POTHOLE.id, photoKey: REPORT.photoKey });
  });

  it("has the resized and enhanced photo", async () => {
    const { photo } = await submitReport();
    expect(photo).toMatchObject({ width: 1200, height: 1600, enhanced: true });
  });

  it("has the resized original if OpenGL is unavailable", async () => {
    GLView.createContextAsync.mockRejectedValueOnce(new Error("No OpenGL"));
    const { photo } = await submitReport();
    expect(photo).toEqual({ width: 1200, height: 1600, format: "jpeg", compress: 0.8 });
  });

  it("has its photo file deleted once it is sent", async () => {
    const { photoUri } = await submitReport();
    await waitFor(() => expect(new File(photoUri).exists).toBe(false));
  });
});

it("lets staff acknowledge a report from the queue", async () => {
  const report = { ...REPORT };
  await renderApp(STAFF, {
    "GET /staff/reports": () => createReportPage(report),
    "GET /staff/reports/:id/nearby": createPage(),
    "GET /reports/:id": report,
    "POST /reports/:id/status"({ body }) {
      report.status = body.status;
      return report;
    },
  });
  await pressButton(new RegExp(PLACE.address));
  await pressButton("Acknowledge");

  expect(await screen.findByRole("button", { name: "Resolve" })).toBeVisible();
  expect(report.status).toBe("acknowledged");
});

it.each([
  ["My Reports", CITIZEN, "No reports yet"],
  ["Profile", CITIZEN, CITIZEN.email],
  ["Dashboard", STAFF, POTHOLE.name],
])("renders the %s tab", async (tabName, user, expectedText) => {
  await renderApp(user, { "GET /staff/dashboard": DASHBOARD });
  await openTab(tabName);
  expect(await screen.findByText(expectedText)).toBeVisible();
});

describe("a visitor's portal", () => {
  async function openPortal() {
    await renderApp(undefined, {
      "GET /portal/cells": { items: [{ lat: REPORT.lat, lng: REPORT.lng, count: 1 }] },
      "GET /portal/reports": createPage(PUBLIC_REPORT),
      "GET /portal/reports/:id": PUBLIC_REPORT,
      "POST /auth/code": {},
      "POST /auth/session": { token: "token", user: CITIZEN },
      "GET /me": CITIZEN,
    });
    await pressButton("Browse reports");
    await loadMap();
    await moveMap({ center: { latitude: REPORT.lat, longitude: REPORT.lng }, zoom: 14.5 });
    return waitFor(() => screen.UNSAFE_getByType(Marker));
  }

  it("opens a report from its marker", async () => {
    fireEvent.press(await openPortal());
    expect(await screen.findByText("20 May 2026")).toBeVisible();
  });

  it("opens its current view in the browser", async () => {
    await openPortal();
    await pressButton("Resolved");
    await pressButton("Open in browser");
    expect(Linking.openURL).toHaveBeenCalledWith(
      `${API_URL}/app/portal?lat=52&lng=5&zoom=14.5&status=resolved`,
    );
  });

  it("leads from Report through sign-in to Capture", async () => {
    await openPortal();
    await pressButton("Report");
    fireEvent.changeText(await screen.findByLabelText("E-mail address"), CITIZEN.email);
    await pressButton("Send code");
    fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "12345678");
    await pressButton("Sign in");
    expect(await screen.findByRole("button", { name: "Take photo" })).toBeVisible();
  });
});
