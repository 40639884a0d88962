import { useState } from "react";
import { TEST_LOGINS, TEST_PASSWORD } from "../logins";
import { changePhoneSettings, phoneSettings } from "../standIns/phoneSettings";
import "./desk.css";

const PLACES = {
    tokyo: "At Tokyo Station, on Japan time",
    browser: "At this browser's own place and time zone",
    denied: "Location permission denied",
};

// The app at a phone's width, with what a developer needs beside it.
const Desk = () => {
    const [place, setPlace] = useState(phoneSettings().place);
    const moveTo = (next) => {
        changePhoneSettings({ place: next });
        setPlace(next);
    };
    return (
        <main className="desk">
            <iframe key={place} title="Soraseki" src={window.location.href} />
            <aside>
                <h1>Soraseki</h1>
                <p>The phone app, on the dev API with a fictional catalogue.</p>
                <h2>Test logins</h2>
                <dl>
                    {Object.values(TEST_LOGINS).map(({ email, displayName }) => (
                        <div key={email}>
                            <dt>{displayName}</dt>
                            <dd>{email}</dd>
                        </div>
                    ))}
                    <div>
                        <dt>Password for all</dt>
                        <dd>{TEST_PASSWORD}</dd>
                    </div>
                </dl>
                <h2>Where the phone is</h2>
                {Object.entries(PLACES).map(([option, title]) => (
                    <label key={option}>
                        <input
                            type="radio"
                            name="place"
                            checked={place === option}
                            onChange={() => moveTo(option)}
                        />
                        {title}
                    </label>
                ))}
                <p>Mail and SMS are printed in the terminal.</p>
            </aside>
        </main>
    );
};

export default Desk;
