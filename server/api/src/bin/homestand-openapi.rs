//! Prints the OpenAPI document.

fn main() -> anyhow::Result<()> {
    let document = homestand_api::openapi::build_document();
    println!("{}", document.to_pretty_json()?);
    Ok(())
}
