CREATE TABLE `custom_items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`aircraft_type` text NOT NULL,
	`section_key` text NOT NULL,
	`text` text NOT NULL,
	`created_at` text NOT NULL
);
INSERT INTO custom_items VALUES ('00000000-0000-4000-8000-000000000002', '2027-01-05T18:00:00.000Z', '6e527313-4cbc-4a4c-af17-a0db804747c0', 'synced', NULL, 'fixedWing', 'visual', 'Lens cap off', '2027-01-05T18:00:00.000Z');
CREATE TABLE `drones` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`nickname` text NOT NULL,
	`model` text NOT NULL,
	`type` text NOT NULL,
	`registration` text NOT NULL,
	`serial` text,
	`weight_grams` integer NOT NULL,
	`retired` integer NOT NULL,
	`max_wind_kt` integer,
	`registration_expiry_date` text
);
INSERT INTO drones VALUES ('00000000-0000-4000-8000-000000000001', '2027-01-05T18:00:00.000Z', '6995413d-6ea1-44c1-9e3f-4d5478ed1fe0', 'synced', NULL, 'Work quad', 'Mavic 3', 'multirotor', 'FA3TEST001', 'SN-1', 895, 0, 23, '2029-01-01');
CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
INSERT INTO drafts VALUES ('log-entry:{}', '{"date":"2027-01-05","locationName":"Half-typed site","lat":null,"lon":null,"droneId":null,"droneModel":"","droneType":"multirotor","totalMinutes":"","picMinutes":"","remotePicMinutes":"","flightCount":"1","operationType":"part107","registration":"","certificateNumber":"4000001","crewSize":"1","notes":"","isSimulator":false,"companyId":null,"checklistRunId":null,"createdAt":"2027-01-05T18:00:00.000Z","startTime":null,"isNight":false,"jobReference":"","authorizationReference":""}');
INSERT INTO drafts VALUES ('flight-timer', '{"entry":{"date":"2027-01-05","locationName":"","lat":null,"lon":null,"droneId":null,"droneModel":"","droneType":"multirotor","totalMinutes":"12","picMinutes":"","remotePicMinutes":"12","flightCount":"1","operationType":"part107","registration":"","certificateNumber":"4000001","crewSize":"1","notes":"","isSimulator":false,"companyId":null,"checklistRunId":null,"createdAt":"2027-01-05T18:00:00.000Z","startTime":"18:00","isNight":false,"jobReference":"","authorizationReference":""},"takeoffAt":null,"lastLandingAt":"2027-01-05T18:12:00.000Z","flownMs":720000,"swapCheckAnswers":{}}');
CREATE TABLE `preferences` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
INSERT INTO preferences VALUES ('company-status', '{"activeCompany":{"id":"65861f0d-4968-4dec-bdbc-79df0e6fef2d","name":"Test company","isOwner":false},"requestedCompanies":[],"formerCompanies":[],"checkout":null}');
CREATE TABLE `imported_logs` (
	`log_id` text PRIMARY KEY NOT NULL,
	`import_id` text NOT NULL
);
INSERT INTO imported_logs VALUES ('00000000-0000-4000-8000-000000000008', '67e1687d-8f45-4965-92b1-3eb3d8b8b8c9');
CREATE TABLE `log_imports` (
	`id` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL,
	`imported_at` text NOT NULL
);
INSERT INTO log_imports VALUES ('67e1687d-8f45-4965-92b1-3eb3d8b8b8c9', 'flights.csv', '2027-01-05T18:00:00.000Z');
CREATE TABLE `log_summaries` (
	`period` text NOT NULL,
	`is_simulator` integer NOT NULL,
	`drone_model` text NOT NULL,
	`drone_type` text NOT NULL,
	`operation_type` text NOT NULL,
	`drone_id` text NOT NULL,
	`flight_count` integer NOT NULL,
	`total_minutes` integer NOT NULL,
	`pic_minutes` integer NOT NULL,
	`remote_pic_minutes` integer NOT NULL,
	PRIMARY KEY(`period`, `is_simulator`, `drone_model`, `drone_type`, `operation_type`, `drone_id`)
);
INSERT INTO log_summaries VALUES ('', 1, 'Mavic 3', 'multirotor', 'part107', '', 1, 60, 0, 0);
INSERT INTO log_summaries VALUES ('2026-03', 1, 'Mavic 3', 'multirotor', 'part107', '', 1, 60, 0, 0);
INSERT INTO log_summaries VALUES ('', 0, 'Mavic 3', 'multirotor', 'part107', '', 2, 48, 30, 0);
INSERT INTO log_summaries VALUES ('2025-08', 0, 'Mavic 3', 'multirotor', 'part107', '', 1, 30, 30, 0);
INSERT INTO log_summaries VALUES ('', 0, 'Mavic 3', 'multirotor', 'part107', '00000000-0000-4000-8000-000000000001', 2, 42, 0, 42);
INSERT INTO log_summaries VALUES ('2027-01', 0, 'Mavic 3', 'multirotor', 'part107', '00000000-0000-4000-8000-000000000001', 2, 42, 0, 42);
INSERT INTO log_summaries VALUES ('2026-03', 0, 'Mavic 3', 'multirotor', 'part107', '', 1, 18, 0, 0);
CREATE TABLE `logs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`date` text NOT NULL,
	`location_name` text NOT NULL,
	`lat` real,
	`lon` real,
	`drone_id` text,
	`drone_model` text NOT NULL,
	`drone_type` text NOT NULL,
	`total_minutes` integer NOT NULL,
	`pic_minutes` integer NOT NULL,
	`remote_pic_minutes` integer NOT NULL,
	`flight_count` integer NOT NULL,
	`operation_type` text NOT NULL,
	`registration` text NOT NULL,
	`certificate_number` text NOT NULL,
	`crew_size` integer NOT NULL,
	`is_simulator` integer NOT NULL,
	`company_id` text,
	`checklist_run_id` text,
	`created_at` text NOT NULL,
	`start_time` text,
	`is_night` integer NOT NULL,
	`job_reference` text NOT NULL,
	`authorization_reference` text NOT NULL,
	`notes` text NOT NULL
);
INSERT INTO logs VALUES ('00000000-0000-4000-8000-000000000006', '2027-01-05T18:00:00.000Z', '963780d5-9d20-4b60-b51e-07246299cec7', 'synced', NULL, '2026-03-07', 'Simulator', NULL, NULL, NULL, 'Mavic 3', 'multirotor', 60, 0, 0, 1, 'part107', '', '4000001', 1, 1, NULL, NULL, '2027-01-05T18:00:00.000Z', NULL, 0, '', '', '');
INSERT INTO logs VALUES ('00000000-0000-4000-8000-000000000008', '2027-01-05T18:00:00.000Z', '926fcbb2-f3ca-4a7d-aea5-13b9aba02fe4', 'synced', NULL, '2025-08-01', 'Imported site', NULL, NULL, NULL, 'Mavic 3', 'multirotor', 30, 30, 0, 1, 'part107', '', '4000001', 1, 0, NULL, NULL, '2027-01-05T18:00:00.000Z', NULL, 0, '', '', '');
INSERT INTO logs VALUES ('00000000-0000-4000-8000-000000000005', '2027-01-05T18:00:00.001Z', '85f792d2-e369-4922-8a60-6b15f67b6133', 'synced', NULL, '2027-01-05', 'Pier 70, "north" lot', 37.76, -122.385, '00000000-0000-4000-8000-000000000001', 'Mavic 3', 'multirotor', 42, 0, 42, 2, 'part107', 'FA3TEST001', '4000001', 2, 0, '65861f0d-4968-4dec-bdbc-79df0e6fef2d', '00000000-0000-4000-8000-000000000003', '2027-01-05T18:00:00.000Z', '10:00', 1, 'J-7', 'LAANC-1', '=Roof survey
Café 🚁');
INSERT INTO logs VALUES ('00000000-0000-4000-8000-000000000009', '2027-01-05T18:00:00.000Z', '72f72d03-2148-4378-b5ef-ba5d1fc66b1d', 'pending', NULL, '2026-03-07', 'Unsynced site', NULL, NULL, NULL, 'Mavic 3', 'multirotor', 18, 0, 0, 1, 'part107', '', '4000001', 1, 0, NULL, NULL, '2027-01-05T18:00:00.000Z', NULL, 0, '', '', '');
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`display_name` text NOT NULL,
	`certificate_number` text,
	`pilot_category` text NOT NULL,
	`training_date` text
);
INSERT INTO profiles VALUES ('00000000-0000-0000-0000-000000000000', '2027-01-05T18:00:00.000Z', '625e87ca-a0d4-48b1-a4fe-455408e8608d', 'synced', NULL, 'Test pilot', '4000001', 'part107', '2026-06-01');
CREATE TABLE `runs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`template_id` text NOT NULL,
	`pilot_name` text NOT NULL,
	`certificate_number` text NOT NULL,
	`drone_id` text,
	`drone_nickname` text NOT NULL,
	`drone_model` text NOT NULL,
	`drone_type` text NOT NULL,
	`registration` text NOT NULL,
	`started_at` text NOT NULL,
	`completed_at` text,
	`risk_severity` integer,
	`risk_likelihood` integer,
	`risk_score` integer,
	`metar_snapshot` text,
	`outcome` text NOT NULL,
	`site_name` text DEFAULT '' NOT NULL,
	`lat` real,
	`lon` real,
	`authorization_reference` text DEFAULT '' NOT NULL,
	`previous_run_id` text,
	`briefing` text,
	`sections` text NOT NULL,
	`answers` text NOT NULL
);
INSERT INTO runs VALUES ('00000000-0000-4000-8000-000000000003', '2027-01-05T18:00:00.000Z', '32fdee08-3c62-46d6-8f6c-42be38ce3623', 'synced', NULL, 'multirotor-v1', 'Test pilot', '4000001', '00000000-0000-4000-8000-000000000001', 'Work quad', 'Mavic 3', 'multirotor', 'FA3TEST001', '2027-01-05T18:00:00.000Z', '2027-01-05T18:00:00.000Z', 2, 2, 4, 'METAR KSFO 051756Z 28012KT 10SM FEW040 14/10 A3001', 'go', 'Test field', 37.77, -122.42, '', NULL, '{"createdAt":"2027-01-05T18:00:00.000Z","position":{"lat":37.77,"lon":-122.42},"findings":[{"topic":"airspace","level":"actionNeeded","title":"Grid ceiling 200 ft","detail":"The ceiling is the most the FAA approves without further coordination. It isn''t permission to fly. TST · Test airport · LAANC serves this cell","regulation":"14 CFR 107.41","dataTimestamp":"2027-01-05T18:00:00.000Z","altitudeLimitFt":200,"link":"laancProviders"},{"topic":"airspace","level":"nothingFound","title":"TFRs","detail":"None mapped within 1 NM in the next 2 hours. Some TFRs have no outline.","regulation":"14 CFR 107.47","dataTimestamp":"2027-01-05T18:00:00.000Z","link":"tfrList"},{"topic":"airspace","level":"nothingFound","title":"Prohibited and restricted areas","detail":"None at this site.","regulation":"14 CFR 107.45","dataTimestamp":"2027-01-05T18:00:00.000Z"},{"topic":"airspace","level":"nothingFound","title":"Security restrictions","detail":"None at this site.","regulation":"14 CFR 99.7","dataTimestamp":"2027-01-05T18:00:00.000Z"},{"topic":"visibility","level":"nothingFound","title":"Visibility","detail":"10 SM.","regulation":"14 CFR 107.51(c)","dataTimestamp":"2027-01-05T18:00:00.000Z"},{"topic":"visibility","level":"nothingFound","title":"Distance from clouds","detail":"No cloud reported below 900 ft.","regulation":"14 CFR 107.51(d)","dataTimestamp":"2027-01-05T18:00:00.000Z"},{"topic":"airspace","level":"nothingFound","title":"Stadiums","detail":"None within 3 NM.","regulation":"14 CFR 99.7","dataTimestamp":"2027-01-05T18:00:00.000Z"},{"topic":"airspace","level":"nothingFound","title":"NOTAMs","detail":"None about drones, airspace or obstacles within 5 NM.","regulation":"14 CFR 107.49(a)","dataTimestamp":"2027-01-05T18:00:00.000Z","link":"notams"},{"topic":"weather","level":"nothingFound","title":"Wind","detail":"5 kt at the surface, within the 20 kt limit of Work quad.","regulation":"14 CFR 107.49(a)","dataTimestamp":"2027-01-05T18:00:00.000Z"},{"topic":"weather","level":"nothingFound","title":"Storms and precipitation","detail":"None reported.","regulation":"14 CFR 107.49(a)","dataTimestamp":"2027-01-05T18:00:00.000Z"},{"topic":"weather","level":"nothingFound","title":"Freezing","detail":"Above freezing at the station.","regulation":"14 CFR 107.49(a)","dataTimestamp":"2027-01-05T18:00:00.000Z"},{"topic":"weather","level":"nothingFound","title":"Forecast","detail":"No worsening forecast in the next 2 hours.","regulation":"14 CFR 107.49(a)","dataTimestamp":"2027-01-05T18:00:00.000Z"},{"topic":"weather","level":"nothingFound","title":"Weather station","detail":"KTST is 0.0 NM away.","regulation":"14 CFR 107.49(a)","dataTimestamp":"2027-01-05T18:00:00.000Z"},{"topic":"daylight","level":"nothingFound","title":"Daylight","detail":"Sunset is at 1:04 AM GMT+0.","regulation":"14 CFR 107.29","dataTimestamp":null},{"topic":"documents","level":"nothingFound","title":"Training","detail":"Your Part 107 training is current through Jun 30, 2028.","regulation":"14 CFR 107.65","dataTimestamp":null},{"topic":"documents","level":"nothingFound","title":"Registration","detail":"The registration of Work quad is current through Jan 1, 2029.","regulation":"14 CFR Part 48","dataTimestamp":null}],"altitudeLimit":{"limitFt":200,"reason":"Grid ceiling 200 ft","isUncertain":false},"hasSampleData":false}', '[{"key":"visual","title":"Visual inspection","items":[{"key":"airframe","text":"Airframe and landing gear undamaged, fasteners tight","regulation":"107.15"},{"key":"sensors","text":"Camera, sensors and antennas clean and uncovered","regulation":"107.15"},{"key":"payload","text":"Payload secure and within weight and balance limits","regulation":"107.49(e)"},{"key":"documents","text":"Registration marked; certificate or TRUST proof and ID with you","regulation":"107.7"},{"key":"arms","text":"Arms unfolded and locked, with no cracks","regulation":"107.15"},{"key":"propellers","text":"Propellers undamaged, locked and on the right motors","regulation":"107.15"},{"key":"motors","text":"Motors turn freely, with no grit or play"}]},{"key":"controls","title":"Controls","items":[{"key":"control-link","text":"Control and video links strong; sticks respond correctly","regulation":"107.49(c)"},{"key":"navigation","text":"GPS locked; no compass, IMU or firmware warnings","regulation":"107.15"},{"key":"failsafe","text":"Home point, return altitude and lost-link action set"},{"key":"remote-id","text":"Remote ID broadcasting, or flying inside a FRIA","regulation":"Part 89"},{"key":"motor-start","text":"All motors start together and idle smoothly"}]},{"key":"battery","title":"Battery","items":[{"key":"battery-condition","text":"Batteries latched, with no swelling, damage or unusual heat","regulation":"107.15"},{"key":"aircraft-power","text":"Enough power for the whole flight plus a reserve","regulation":"107.49(d)"},{"key":"controller-power","text":"Controller and display charged; low-battery alerts set","regulation":"107.49(d)"}]},{"key":"environment","title":"Environment","items":[{"key":"weather","text":"Wind, gusts, temperature and precipitation within limits","regulation":"107.49(a)"},{"key":"visibility","text":"Visibility 3 SM; can stay 500 ft below and 2,000 ft from clouds","regulation":"107.51"},{"key":"airspace","text":"Airspace, altitude limit, TFRs and NOTAMs checked; authorization held if needed","regulation":"107.41, 107.47, 107.49(a)"},{"key":"site","text":"People, property, wires and other ground hazards located","regulation":"107.49(a)"},{"key":"over-people","text":"No flight over people or moving vehicles unless the aircraft is eligible","regulation":"107.39, 107.49(f)"},{"key":"lighting","text":"Sunset to sunrise: anti-collision light visible for 3 SM","regulation":"107.29"}]},{"key":"crew","title":"Crew briefing","items":[{"key":"roles","text":"Remote PIC named; everyone knows their role","regulation":"107.19, 107.49(b)"},{"key":"conditions","text":"Flight plan, operating conditions and hazards briefed","regulation":"107.49(b)"},{"key":"emergencies","text":"Emergency and contingency plans briefed: lost link, flyaway, injury","regulation":"107.49(b)"},{"key":"line-of-sight","text":"Line of sight, observer calls and yielding to aircraft agreed","regulation":"107.31, 107.33, 107.37"}]},{"key":"risk","title":"Risk assessment","items":[{"key":"mitigations","text":"Main hazards mitigated; alternate landing area chosen"},{"key":"risk-acceptance","text":"The remaining risk is acceptable","regulation":"107.19"}]},{"key":"imsafe","title":"IMSAFE","items":[{"key":"illness","text":"Illness: no symptoms that could affect flying","regulation":"107.17"},{"key":"medication","text":"Medication: nothing that impairs judgment or reactions","regulation":"107.27"},{"key":"stress","text":"Stress: able to focus, with no pressure to fly"},{"key":"alcohol","text":"Alcohol: none in the last 8 hours, and no after-effects","regulation":"107.27, 91.17"},{"key":"fatigue","text":"Fatigue: rested and alert","regulation":"107.17"},{"key":"eating","text":"Eating and emotion: fed, hydrated and calm"}]}]', '{"airframe":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"sensors":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"payload":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"documents":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"arms":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"propellers":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"motors":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"control-link":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"navigation":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"failsafe":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"remote-id":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"motor-start":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"battery-condition":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"aircraft-power":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"controller-power":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"weather":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"visibility":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"airspace":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"site":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"over-people":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"lighting":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"roles":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"conditions":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"emergencies":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"line-of-sight":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"mitigations":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"risk-acceptance":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"illness":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"medication":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"stress":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"alcohol":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"fatigue":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"},"eating":{"result":"pass","note":"","answeredAt":"2027-01-05T18:00:00.000Z"}}');
INSERT INTO runs VALUES ('00000000-0000-4000-8000-000000000004', '2027-01-05T18:00:00.000Z', 'c5941121-ae22-4cdf-b4df-31c40a6bcfe3', 'synced', NULL, 'multirotor-v1', 'Test pilot', '4000001', NULL, '', '', 'multirotor', '', '2027-01-05T18:00:00.000Z', NULL, NULL, NULL, NULL, NULL, 'inProgress', '', NULL, NULL, '', NULL, NULL, '[{"key":"visual","title":"Visual inspection","items":[{"key":"airframe","text":"Airframe and landing gear undamaged, fasteners tight","regulation":"107.15"},{"key":"sensors","text":"Camera, sensors and antennas clean and uncovered","regulation":"107.15"},{"key":"payload","text":"Payload secure and within weight and balance limits","regulation":"107.49(e)"},{"key":"documents","text":"Registration marked; certificate or TRUST proof and ID with you","regulation":"107.7"},{"key":"arms","text":"Arms unfolded and locked, with no cracks","regulation":"107.15"},{"key":"propellers","text":"Propellers undamaged, locked and on the right motors","regulation":"107.15"},{"key":"motors","text":"Motors turn freely, with no grit or play"}]},{"key":"controls","title":"Controls","items":[{"key":"control-link","text":"Control and video links strong; sticks respond correctly","regulation":"107.49(c)"},{"key":"navigation","text":"GPS locked; no compass, IMU or firmware warnings","regulation":"107.15"},{"key":"failsafe","text":"Home point, return altitude and lost-link action set"},{"key":"remote-id","text":"Remote ID broadcasting, or flying inside a FRIA","regulation":"Part 89"},{"key":"motor-start","text":"All motors start together and idle smoothly"}]},{"key":"battery","title":"Battery","items":[{"key":"battery-condition","text":"Batteries latched, with no swelling, damage or unusual heat","regulation":"107.15"},{"key":"aircraft-power","text":"Enough power for the whole flight plus a reserve","regulation":"107.49(d)"},{"key":"controller-power","text":"Controller and display charged; low-battery alerts set","regulation":"107.49(d)"}]},{"key":"environment","title":"Environment","items":[{"key":"weather","text":"Wind, gusts, temperature and precipitation within limits","regulation":"107.49(a)"},{"key":"visibility","text":"Visibility 3 SM; can stay 500 ft below and 2,000 ft from clouds","regulation":"107.51"},{"key":"airspace","text":"Airspace, altitude limit, TFRs and NOTAMs checked; authorization held if needed","regulation":"107.41, 107.47, 107.49(a)"},{"key":"site","text":"People, property, wires and other ground hazards located","regulation":"107.49(a)"},{"key":"over-people","text":"No flight over people or moving vehicles unless the aircraft is eligible","regulation":"107.39, 107.49(f)"},{"key":"lighting","text":"Sunset to sunrise: anti-collision light visible for 3 SM","regulation":"107.29"}]},{"key":"crew","title":"Crew briefing","items":[{"key":"roles","text":"Remote PIC named; everyone knows their role","regulation":"107.19, 107.49(b)"},{"key":"conditions","text":"Flight plan, operating conditions and hazards briefed","regulation":"107.49(b)"},{"key":"emergencies","text":"Emergency and contingency plans briefed: lost link, flyaway, injury","regulation":"107.49(b)"},{"key":"line-of-sight","text":"Line of sight, observer calls and yielding to aircraft agreed","regulation":"107.31, 107.33, 107.37"}]},{"key":"risk","title":"Risk assessment","items":[{"key":"mitigations","text":"Main hazards mitigated; alternate landing area chosen"},{"key":"risk-acceptance","text":"The remaining risk is acceptable","regulation":"107.19"}]},{"key":"imsafe","title":"IMSAFE","items":[{"key":"illness","text":"Illness: no symptoms that could affect flying","regulation":"107.17"},{"key":"medication","text":"Medication: nothing that impairs judgment or reactions","regulation":"107.27"},{"key":"stress","text":"Stress: able to focus, with no pressure to fly"},{"key":"alcohol","text":"Alcohol: none in the last 8 hours, and no after-effects","regulation":"107.27, 91.17"},{"key":"fatigue","text":"Fatigue: rested and alert","regulation":"107.17"},{"key":"eating","text":"Eating and emotion: fed, hydrated and calm"}]}]', '{"airframe":{"result":"fail","note":"Cracked arm","answeredAt":"2027-01-05T18:00:00.000Z"}}');
CREATE TABLE `log_versions` (
	`change_id` text PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`superseded_at` text NOT NULL,
	`is_pending` integer NOT NULL,
	`fields` text NOT NULL
);
INSERT INTO log_versions VALUES ('816ed4f7-abd1-4163-8198-4766286ea6fc', '00000000-0000-4000-8000-000000000005', '2027-01-05T18:00:00.000Z', '2027-01-05T18:00:00.000Z', 0, '{"lat":37.76,"lon":-122.385,"date":"2027-01-05","notes":"First draft","droneId":"00000000-0000-4000-8000-000000000001","isNight":true,"crewSize":2,"companyId":"65861f0d-4968-4dec-bdbc-79df0e6fef2d","createdAt":"2027-01-05T18:00:00.000Z","droneType":"multirotor","startTime":"10:00","droneModel":"Mavic 3","picMinutes":0,"flightCount":2,"isSimulator":false,"jobReference":"J-7","locationName":"Pier 70, \"north\" lot","registration":"FA3TEST001","totalMinutes":42,"operationType":"part107","checklistRunId":"00000000-0000-4000-8000-000000000003","remotePicMinutes":42,"certificateNumber":"4000001","authorizationReference":"LAANC-1"}');
INSERT INTO log_versions VALUES ('12a64c05-686a-46a8-8be9-eab42d05df76', '00000000-0000-4000-8000-000000000007', '2027-01-05T18:00:00.000Z', '2027-01-05T18:00:00.000Z', 0, '{"lat":null,"lon":null,"date":"2026-03-07","notes":"","droneId":null,"isNight":false,"crewSize":1,"companyId":null,"createdAt":"2027-01-05T18:00:00.000Z","droneType":"multirotor","startTime":null,"droneModel":"Mavic 3","picMinutes":0,"flightCount":1,"isSimulator":false,"jobReference":"","locationName":"Deleted site","registration":"","totalMinutes":30,"operationType":"part107","checklistRunId":null,"remotePicMinutes":0,"certificateNumber":"4000001","authorizationReference":""}');
CREATE TABLE `sync_checkpoints` (
	`id` integer PRIMARY KEY NOT NULL,
	`epoch` text NOT NULL,
	`cursor` integer NOT NULL,
	`is_first_download_complete` integer DEFAULT false NOT NULL
);
INSERT INTO sync_checkpoints VALUES (1, '9a176a14-2110-49b9-ba1d-c30479a87ede', 13, 1);
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`change_id` text NOT NULL,
	`sync_status` text NOT NULL,
	`rejection_reason` text,
	`record_type` text NOT NULL
);
INSERT INTO tombstones VALUES ('00000000-0000-4000-8000-000000000007', '2027-01-05T18:00:00.001Z', '373b5327-6073-4804-8328-dbbca31cb2eb', 'synced', NULL, 'log');
CREATE INDEX `imported_logs_import` ON `imported_logs` (`import_id`,`log_id`);
CREATE INDEX `logs_unsynced` ON `logs` (`sync_status`) WHERE sync_status <> 'synced';
CREATE INDEX `logs_page` ON `logs` (`is_simulator`,`date`,`created_at`,`id`,`drone_model`,`drone_type`,`operation_type`,`total_minutes`,`pic_minutes`,`remote_pic_minutes`,(location_name || ' ' || drone_model || ' ' || registration || ' ' || job_reference || ' ' || authorization_reference || ' ' || notes));
CREATE INDEX `logs_drone` ON `logs` (`drone_id`,`is_simulator`,`date`);
CREATE INDEX `runs_unsynced` ON `runs` (`sync_status`) WHERE sync_status <> 'synced';
CREATE INDEX `runs_page` ON `runs` (`completed_at`,`id`);
CREATE INDEX `log_versions_entry` ON `log_versions` (`entry_id`,`superseded_at`);
CREATE INDEX `log_versions_pending` ON `log_versions` (`is_pending`,`entry_id`);
CREATE INDEX `tombstones_unsynced` ON `tombstones` (`sync_status`) WHERE sync_status <> 'synced';
CREATE TRIGGER logs_add_to_summaries AFTER INSERT ON logs BEGIN
  INSERT INTO log_summaries VALUES
    ('', new.is_simulator, new.drone_model, new.drone_type, new.operation_type,
      coalesce(new.drone_id, ''),
      new.flight_count, new.total_minutes, new.pic_minutes, new.remote_pic_minutes),
    (substr(new.date, 1, 7), new.is_simulator, new.drone_model, new.drone_type, new.operation_type,
      coalesce(new.drone_id, ''),
      new.flight_count, new.total_minutes, new.pic_minutes, new.remote_pic_minutes)
  ON CONFLICT DO UPDATE SET
    flight_count = flight_count + new.flight_count,
    total_minutes = total_minutes + new.total_minutes,
    pic_minutes = pic_minutes + new.pic_minutes,
    remote_pic_minutes = remote_pic_minutes + new.remote_pic_minutes;
END;
CREATE TRIGGER logs_subtract_from_summaries AFTER DELETE ON logs BEGIN
  UPDATE log_summaries SET
    flight_count = flight_count - old.flight_count,
    total_minutes = total_minutes - old.total_minutes,
    pic_minutes = pic_minutes - old.pic_minutes,
    remote_pic_minutes = remote_pic_minutes - old.remote_pic_minutes
  WHERE period IN ('', substr(old.date, 1, 7))
    AND is_simulator = old.is_simulator AND drone_model = old.drone_model
    AND drone_type = old.drone_type AND operation_type = old.operation_type
    AND drone_id = coalesce(old.drone_id, '');
  DELETE FROM log_summaries
  WHERE period IN ('', substr(old.date, 1, 7))
    AND is_simulator = old.is_simulator AND drone_model = old.drone_model
    AND drone_type = old.drone_type AND operation_type = old.operation_type
    AND drone_id = coalesce(old.drone_id, '') AND flight_count = 0;
END;
CREATE TRIGGER logs_reject_summarized_update BEFORE UPDATE OF
  date, is_simulator, drone_model, drone_type, operation_type, drone_id,
  flight_count, total_minutes, pic_minutes, remote_pic_minutes
ON logs BEGIN
  SELECT raise(ABORT, 'columns summarized in log_summaries must be written with INSERT OR REPLACE');
END;
PRAGMA user_version = 2;
