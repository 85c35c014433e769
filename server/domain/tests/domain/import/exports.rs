//! Headings of real registration exports, from the source above each test. The rows are made up.

use super::*;

/// <https://helpme.teamsnap.com/article/207-add-edit-tournament-divisions-and-teams>
#[test]
fn teamsnap_tournaments_export_imports_active_teams() {
    let text = "Division,Team Name,Status,City,State,Zip,Notes,Primary Contact Role,\
        Primary Contact First Name,Primary Contact Last Name\n\
        12U,Hawks,Active,Austin,TX,78701,,Coach,Pat,Lee\n\
        12U,Owls,Waiting List,Waco,TX,76701,,Coach,Sam,Kim\n\
        10U,Foxes,Inactive,Hutto,TX,78634,,Coach,Jo,Day";
    assert_eq!(import_text(text), [["Hawks", "", "Austin", "12U"]]);
}

/// <http://help.sportsengine.com/customer/en/portal/articles/1434981-how-do-i-add-teams-to-a-tournament->
#[test]
fn sportsengine_team_template_imports_the_full_name_and_club() {
    let text = "Team ID,Division,Team Name,Team Short Name,Home Jersey,Away Jersey,Home Club\n\
        881,12U,River Hawks,RH,White,Navy,North Club";
    assert_eq!(
        import_text(text),
        [["River Hawks", "North Club", "", "12U"]]
    );
}

/// <https://tourney-help.sportsengine.com/en/articles/8228972-how-to-import-rosters-as-an-admin>
#[test]
fn sportsengine_roster_imports_each_team_once_without_a_home_city() {
    let text = "First Name\tLast Name\tTeam Name\tDivision Name\tPosition\tJersey Number\tBirthdate\t\
        Height\tAddress\tCity\tState\tZip\tPhone\tEmail\tSchool\tGraduation Year\tAthlete ID\tTeam ID\n\
        Emma\tQuill\tHawks\t12U\tC\t7\t2015-03-04\t4'9\"\t1 Elm St\tManor\tTX\t78653\t\t\tOak\t2033\t1\t9\n\
        Noor\tVance\tHawks\t12U\tP\t9\t2015-08-19\t5'0\"\t2 Elm St\tElgin\tTX\t78621\t\t\tOak\t2033\t2\t9";
    assert_eq!(import_text(text), [["Hawks", "", "", "12U"]]);
}

/// <https://help.sportsengine.com/en/articles/6342663-season-management-teams-import>
#[test]
fn sportsengine_season_export_reports_the_missing_division() {
    let text = "Team Name,Team Role,First Name,Middle Name,Last Name,Suffix,Email,Date of Birth,\
        Gender,Address,City,State,Postal Code,Country,Citizenship,Grade,Military Status,Jersey Number\n\
        Hawks,Player,Emma,,Quill,,,03/04/2015,F,1 Elm St,Manor,TX,78653,US,US,6,,7";
    assert_eq!(
        list_errors(&preview_text(text)),
        [(2, ImportRowError::MissingDivision)]
    );
}

/// <https://forms.gle/5yoB5AN8jMo525p98>
#[test]
fn google_form_questions_are_headings() {
    let text = "Email,For which tournament would you like to register?,\
        Select the age group appropriate for your team.,What is your team name?,\
        List the contact person for this team.,What is the mailing address for this team?,Phone number,\
        Contact cell phone number (to be used to contact the team during tournaments)\n\
        coach@example.com,June Classic,12 & under,Hawks,Pat Lee,\"1 Elm St,\nAustin\",555-0100,555-0101";
    assert_eq!(import_text(text), [["Hawks", "", "", "12U"]]);
}

#[test]
fn google_forms_response_sheet_imports() {
    let text = "Timestamp,Email Address,Team Name:,Division:\n\
        6/1/2027 9:15:02,coach@example.com,\"Hawks, Navy\",12U";
    assert_eq!(import_text(text), [["Hawks, Navy", "", "", "12U"]]);
}

/// <https://github.com/wcappling/baseball-tournament-staff-tool>
#[test]
fn grand_slam_list_takes_the_division_from_its_section_heading() {
    let mut tournament = build_tournament_with_divisions(&["8U Open Kid Pitch", "10U Open"]);
    let text = "8U-OPEN KP\n#\tTeam Name\tDivision\tCity/State\tW-L-T\n\
        1\tHawks\t8U-AA KP\tHuntsville, AL\t4-2-0\n2\tOpen\t\t\t\n\
        10U-OPEN\n#\tTeam Name\tDivision\tCity/State\tW-L-T\n1\tOwls\t10U-A\tAthens, AL\t1-5-0";
    import_request(&mut tournament, &build_request(text)).unwrap();
    let expected = [
        ["Hawks", "", "Huntsville, AL", "8U Open Kid Pitch"],
        ["Owls", "", "Athens, AL", "10U Open"],
    ];
    assert_eq!(list_teams(&tournament), expected);
}

/// <https://github.com/wcappling/baseball-tournament-staff-tool>
#[test]
fn usssa_seeding_report_imports() {
    let mut tournament = build_tournament_with_divisions(&["10U AA", "10U AAA"]);
    let text = "teamid,teamname,TeamState,teamcity,TeamClass,ManagerName,Wins,Loses,Ties,OverallWins,\
        OverallLoses,OverallTies,points,Rating\n\
        31,Hawks,AL,Madison,10 & Under AA,Pat Lee,4,2,0,9,3,0,410,880";
    import_request(&mut tournament, &build_request(text)).unwrap();
    assert_eq!(
        list_teams(&tournament),
        [["Hawks", "", "Madison", "10U AA"]]
    );
}

/// <https://playncs.com/baseball/Events/Standings/3858/oc-slugfest?division=10U+OPEN>
#[test]
fn ncs_standings_import_into_the_only_division() {
    let mut tournament = build_tournament_with_divisions(&["10U Open"]);
    let text = "#\tTeam\tW-L-T\tRA\tRD\tRS\tPTS\n1\tHawks\t2-0-0\t4\t10\t14\t4";
    import_request(&mut tournament, &build_request(text)).unwrap();
    assert_eq!(list_teams(&tournament), [["Hawks", "", "", "10U Open"]]);
}

/// <https://pdfslide.us/documents/2010-goshen-college-summer-softball-tournament.html>
#[test]
fn paper_entry_form_imports() {
    let text = "Team Name,Address,City,State,Zip,Age Division,Team Manager,Phone,Cell,Email\n\
        Hawks,1 Elm St,Goshen,IN,46526,12-U,Pat Lee,555-0100,555-0101,coach@example.com";
    assert_eq!(import_text(text), [["Hawks", "", "Goshen", "12U"]]);
}

/// <https://www.usasoftballsc.com/whosplaying>
#[test]
fn usa_softball_sanction_list_imports() {
    assert_eq!(
        import_text("Team Name\tAge Group\nHawks\t10U"),
        [["Hawks", "", "", "10U"]]
    );
}
